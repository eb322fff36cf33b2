import { act } from "@testing-library/react-native";
import { runnerOf } from "~/jobs";
import { openSession } from "~/session/session";
import { backend, passTime } from "./app";

export const sentBriefs = () => backend.requests.filter(({ path }) => path === "/briefs").map(({ body }) => body);

/** Waits out a burst of writes and all that is under way. The conditions job is not run, so this sets off no GET. */
export async function jobsDone() {
  await passTime(1700);
  const { run } = runnerOf(await openSession());
  await act(() => run(["analysis", "morningBrief", "weeklyBrief", "notifications"], "change"));
}
