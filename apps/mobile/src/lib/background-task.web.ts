import type * as Native from "./background-task";

// A page that is closed runs nothing, so the jobs catch up when it opens.
export const defineBackgroundTask: typeof Native.defineBackgroundTask = () => undefined;
export const defineButtonTask: typeof Native.defineButtonTask = () => undefined;

export const requestBackgroundRuns = async () => undefined;
