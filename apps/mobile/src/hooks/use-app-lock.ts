import { useQuery } from "@tanstack/react-query";
import { useCallback, useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { CAN_LOCK, checkOwner } from "~/lib/owner-check";
import { appLockSetting, useLockStore } from "~/stores/lock-store";
import { useDatabase } from "./use-database";

/** Undefined until it has been read. A setting that cannot be read counts as on. */
export function useIsLockOn() {
  const { data, isError } = useQuery({ ...appLockSetting.query(useDatabase()), enabled: CAN_LOCK });
  return CAN_LOCK && (data ?? (isError || undefined));
}

/** The app locks whenever it goes into the background, and asks once by itself on each return. */
export function useAppLock() {
  const isOn = useIsLockOn();
  const isConfirmed = useLockStore(({ isOwnerConfirmed }) => isOwnerConfirmed);
  const [isAway, setAway] = useState(AppState.currentState === "background");
  const prompt = useRef<"due" | "showing" | "answered">("due");
  const isLocked = isOn === true && !isConfirmed;

  const unlock = useCallback(async () => {
    if (prompt.current === "showing") return;
    prompt.current = "showing";
    const answer = await checkOwner();
    prompt.current = "answered";
    // Removing a passcode takes that passcode, and must not shut the owner out of the diary for good.
    if (answer !== "refused") useLockStore.setState({ isOwnerConfirmed: true });
  }, []);

  useEffect(() => {
    const relock = () => useLockStore.setState({ isOwnerConfirmed: false });
    const subscription = AppState.addEventListener("change", (state) => {
      setAway(state !== "active");
      if (state !== "background") return;
      relock();
      // Android's passcode screen itself sends the app to the background; asking again would never end.
      if (prompt.current !== "showing") prompt.current = "due";
    });
    return () => {
      subscription.remove();
      relock();
    };
  }, []);

  useEffect(() => {
    if (isLocked && !isAway && prompt.current === "due") void unlock();
  }, [isLocked, isAway, unlock]);

  return { isLocked, isUndecided: isOn === undefined, isAway, unlock };
}
