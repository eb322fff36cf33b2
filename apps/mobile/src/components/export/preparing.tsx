import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressLine } from "~/components/ui/progress-line";
import { PendingView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";

/** Stands in for a preview. `progress` is null until the work has taken a while, and where its length is not known. */
export function Preparing({ reads, progress }: ComponentProps<typeof PendingView> & { progress: number | null }) {
  const label = useTranslation("sharing").t("preparing");
  if (progress === null) return <PendingView reads={reads} />;
  return (
    <View className="grow justify-center gap-2 px-5 py-8">
      <Text aria-hidden variant="detail" tone="soft">
        {label}
      </Text>
      <ProgressLine share={progress} label={label} />
    </View>
  );
}
