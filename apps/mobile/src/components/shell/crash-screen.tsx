import type { ErrorBoundaryProps } from "expo-router";
import { View } from "react-native";
import { PendingView } from "~/components/ui/states";

/** Stands in for a screen that threw. The error is not shown, since it could quote the diary. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <View role="main" className="flex-1 bg-page px-5">
      <PendingView reads={[{ isError: true, refetch: retry }]} />
    </View>
  );
}
