/** Work that pauses often, so that a phone can draw a frame between its steps. */
export type Steps<Result> = Generator<void, Result, void>;

export function runThrough<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
