import { type ProfileChange, profileQuery, useChangeProfile } from "@allergy-diary/data";
import { useQuery } from "@tanstack/react-query";
import { showWriteFailure } from "~/components/ui/toast";
import { useDatabase } from "./use-database";

/** Null during onboarding. The session reads the profile before any screen shows. */
export const useProfileIfAny = () => useQuery(profileQuery(useDatabase())).data ?? null;

export function useProfile() {
  const profile = useProfileIfAny();
  if (!profile) throw new Error("This screen needs onboarding to be finished");
  return profile;
}

/** Saves a change to the profile, and says so if that fails. */
export function useProfileSetter() {
  const { mutate } = useChangeProfile(useDatabase());
  return (change: ProfileChange) => mutate(change, { onError: showWriteFailure });
}
