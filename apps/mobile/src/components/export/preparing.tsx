import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressLine } from "~/components/ui/progress-line";
import { PendingView } from "~/components/ui/states";

/** Stands in for a preview. `progress` is null until the work has taken a while, and where its length is not known. */
export function Preparing({ reads, progress }: ComponentProps<typeof PendingView> & { progress: number | null }) {
  const label = useTranslation("sharing").t("preparing");
  if (progress === null) return <PendingView reads={reads} />;
  return (
    <View className="grow justify-center px-5 py-8">
      <ProgressLine share={progress} label={label} />
    </View>
  );
}
