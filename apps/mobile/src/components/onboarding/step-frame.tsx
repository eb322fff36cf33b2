import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressLine } from "~/components/ui/progress-line";
import { Screen } from "~/components/ui/screen";
import { Heading, Text } from "~/components/ui/text";
import { useAndroidBack } from "~/lib/navigation";

interface StepFrameProps {
  index: number;
  count: number;
  title: string;
  body: string;
  footer: ReactNode;
  onBack: () => void;
  children?: ReactNode;
}

export function StepFrame({ index, count, title, body, footer, onBack, children }: StepFrameProps) {
  const { t } = useTranslation(["onboarding", "common"]);
  useAndroidBack(index > 0 ? onBack : null);
  const progress = t("step", { step: index + 1, steps: count });
  return (
    <Screen title={t("common:appName")} onBack={index > 0 ? onBack : null} footer={footer}>
      <View className="gap-2">
        <Text variant="caption" tone="soft">
          {progress}
        </Text>
        <ProgressLine share={(index + 1) / count} label={progress} />
      </View>
      <View className="gap-2">
        <Heading variant="title">{title}</Heading>
        <Text tone="soft">{body}</Text>
      </View>
      {children}
    </Screen>
  );
}
