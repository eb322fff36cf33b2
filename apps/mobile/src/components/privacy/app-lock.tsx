import type { ReactNode } from "react";

export const AppLock = ({ children }: { children: ReactNode }) => children;
