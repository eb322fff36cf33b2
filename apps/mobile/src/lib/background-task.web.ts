// A page that is closed runs nothing, so the timed jobs catch up when it opens.
export const defineBackgroundTask = () => undefined;

export const requestBackgroundRuns = async () => undefined;
