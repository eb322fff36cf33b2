import { useQuery } from "@tanstack/react-query";
import { notificationAccess, requestNotificationPermission } from "~/lib/notifications";

/** Read again whenever the app comes back, since it is changed in the system's settings. */
export function useNotificationAccess() {
  const { data: access, refetch } = useQuery({
    queryKey: ["device", "notificationAccess"],
    queryFn: notificationAccess,
    networkMode: "always",
  });
  const reread = () => refetch();
  return { access, ask: () => void requestNotificationPermission().then(reread, reread) };
}
