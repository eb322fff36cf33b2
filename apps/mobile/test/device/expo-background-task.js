import { phone, phoneState } from "../support/phone";
import { definedTasks } from "./expo-task-manager";

/** Runs the registered tasks as the system would, and gives their results. */
const runInBackground = () => Promise.all([...phone.backgroundTasks].map((name) => definedTasks.get(name)()));

phoneState(() => ({ backgroundTasks: new Set(), runInBackground }));

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export async function registerTaskAsync(name) {
  if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined`);
  phone.backgroundTasks.add(name);
}
