import type { Api } from "@allergy-diary/contract";
import { draftBrief, textOf } from "./phrases";

export interface BriefOptions {
  dataDir: string;
  /** A GGUF file to use in place of the one that `npm run model` fetches into `dataDir`. */
  modelPath?: string | undefined;
  /** How many threads the model may use. */
  modelThreads?: number | undefined;
  /** Told about the model's state, and never about a request. */
  report?: (message: string) => void;
}

export interface BriefService {
  write(request: Api["BriefRequest"], signal?: AbortSignal): Promise<Api["BriefText"]>;
  close(): Promise<void>;
}

export function createBriefService({ report }: BriefOptions): BriefService {
  report?.("Briefs come from the phrase writer.");
  return {
    write: async (request) => ({ text: textOf(draftBrief(request)), writer: "phrases" }),
    async close() {},
  };
}
