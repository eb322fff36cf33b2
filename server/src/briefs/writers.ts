import type { Api } from "@allergy-diary/contract";
import { type Draft, textOf } from "./phrases";

export interface Writer {
  name: Api["BriefText"]["writer"];
  /** Null hands the brief on to the next writer. */
  write(draft: Draft, signal?: AbortSignal): Promise<string | null>;
}

/** Asks each writer in turn. The phrases come last, and always answer. */
export async function firstAnswer(writers: Writer[], draft: Draft, signal?: AbortSignal): Promise<Api["BriefText"]> {
  for (const writer of writers) {
    const text = await writer.write(draft, signal);
    if (text !== null) return { text, writer: writer.name };
  }
  return { text: textOf(draft), writer: "phrases" };
}
