import type { SentRequest } from "@allergy-diary/data/api";
import { create } from "zustand";

export interface LoggedRequest extends SentRequest {
  number: number;
  sentAt: string;
  /** Absent unless it went unanswered. */
  fate?: "notSent" | "noAnswer";
}

export const REQUESTS_KEPT = 20;

/** Newest first. */
export const useRequestLogStore = create<{ requests: LoggedRequest[] }>(() => ({ requests: [] }));
