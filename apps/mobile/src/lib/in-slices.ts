import type { Steps } from "@allergy-diary/domain/analysis";

const SLICE_MS = 40;

/** For work that the person waits for, with or without an open diary. A frame can be drawn between its slices. */
export async function inSlices<Result>(steps: Steps<Result>) {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve));
    for (const end = performance.now() + SLICE_MS; performance.now() < end;) {
      const step = steps.next();
      if (step.done) return step.value;
    }
  }
}
