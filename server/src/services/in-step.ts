import { setImmediate } from "node:timers/promises";

let turn: Promise<void> | undefined;

/**
 * Resolves, for all who wait, once the requests that have already arrived are read. They then go through each stage
 * together and their replies leave together, which under load saves about a third of the processor time.
 */
export const inStep = () => (turn ??= setImmediate().then(() => (turn = undefined)));
