import type { Database } from "@allergy-diary/data";
import { createContext, useContext } from "react";

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase() {
  const db = useContext(DatabaseContext);
  if (!db) throw new Error("The diary is not open");
  return db;
}
