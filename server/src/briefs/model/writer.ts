import { type Fault, faultOf } from "../check";
import type { Draft } from "../phrases";
import type { Writer } from "../writers";
import type { TextModel } from "./llama";
import { openingFor, promptFor } from "./prompt";

export interface Attempt {
  draft: Draft;
  text: string;
  fault: Fault | "busy" | "late" | "error" | null;
}

export interface ModelWriterOptions {
  /** For waiting and writing together. The app gives up after 60 s. */
  deadlineMs?: number;
  /** The brief being written and those that wait for it. */
  queueLength?: number;
  /** For measuring a model. The server passes none. */
  onAttempt?: (attempt: Attempt) => void;
}

const asParagraph = (reply: string) => reply.replace(/[^\S\u00a0]+/g, " ").trim();

export function modelWriter(
  model: TextModel,
  { deadlineMs = 40_000, queueLength = 3, onAttempt }: ModelWriterOptions = {},
): Writer & { close(): Promise<void> } {
  const running = new Set<AbortController>();
  let queue: Promise<unknown> = Promise.resolve();

  async function attempt(draft: Draft, hangUp?: AbortSignal): Promise<Omit<Attempt, "draft">> {
    if (running.size >= queueLength) return { text: "", fault: "busy" };
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), deadlineMs);
    const signal = hangUp ? AbortSignal.any([controller.signal, hangUp]) : controller.signal;
    running.add(controller);

    const reply = queue.then(() => {
      signal.throwIfAborted();
      return model.complete(promptFor(draft), openingFor(draft), signal);
    });
    queue = reply.catch(() => {}).finally(() => running.delete(controller));
    // The runtime stops only between batches, and the answer should not wait for that.
    const stopped = new Promise<never>((_, reject) => signal.addEventListener("abort", reject));

    try {
      const text = asParagraph(await Promise.race([reply, stopped]));
      return { text, fault: faultOf(text, draft) };
    } catch {
      return { text: "", fault: signal.aborted ? "late" : "error" };
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    name: "model",
    async write(draft, signal) {
      const { text, fault } = await attempt(draft, signal);
      onAttempt?.({ draft, text, fault });
      return fault ? null : text;
    },
    async close() {
      for (const controller of running) controller.abort();
      await queue;
      await model.close();
    },
  };
}
