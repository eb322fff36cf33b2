import { useQuery } from "@tanstack/react-query";
import { useRunner } from "~/hooks/use-jobs";
import { notificationAccess, requestNotificationPermission } from "~/lib/notifications";

/** Read again whenever the app comes back, since it is changed in the system's settings. */
export function useNotificationAccess() {
  const { data: access, refetch } = useQuery({
    queryKey: ["device", "notificationAccess"],
    queryFn: notificationAccess,
    networkMode: "always",
  });
  const { run } = useRunner();
  const reread = () => Promise.all([refetch(), run(["notifications", "analysis"], "change")]);
  return { access, ask: () => void requestNotificationPermission().then(reread, reread) };
}
