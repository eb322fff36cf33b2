import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { View } from "react-native";
import { PendingView } from "~/components/ui/states";
import { noteFailure } from "~/lib/failure-log";

/** Stands in for a screen that threw. The error is not shown, since it could quote the diary. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => noteFailure("screen", error), [error]);
  return (
    <View role="main" className="flex-1 bg-page px-5">
      <PendingView reads={[{ isError: true, refetch: retry }]} />
    </View>
  );
}
