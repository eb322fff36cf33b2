import type { SentRequest } from "@allergy-diary/data/api";
import { create } from "zustand";

export interface LoggedRequest extends SentRequest {
  number: number;
  sentAt: string;
}

/** Newest first. */
export const useRequestLogStore = create<{ requests: LoggedRequest[] }>(() => ({ requests: [] }));
