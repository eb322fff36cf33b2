import type { Unlock } from "@allergy-diary/domain/analysis";
import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { Heading, Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { palette } from "~/styles/tokens";

export function UnlockProgress({ daysNeeded, entriesNeeded, progress }: Unlock) {
  const { t } = useTranslation("insights");
  const formats = useFormats();
  const percent = Math.floor(100 * progress);
  const needs = [
    { icon: CalendarDays, left: daysNeeded, words: t("locked.days", { count: daysNeeded }) },
    { icon: NotebookPen, left: entriesNeeded, words: t("locked.entries", { count: entriesNeeded }) },
  ].filter(({ left }) => left > 0);
  return (
    <Card>
      <View className="items-center gap-3 py-2">
        <View
          accessible
          role="progressbar"
          aria-label={t("locked.progress")}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <CircularProgress
            size={120}
            width={6}
            rotation={0}
            lineCap="round"
            fill={percent}
            tintColor={palette.chalk}
            backgroundColor={palette.line}
          >
            {() => (
              <Text variant="title" maxFontSizeMultiplier={1.4}>
                {t("percent", { percent: formats.number(percent) })}
              </Text>
            )}
          </CircularProgress>
        </View>
        <Heading variant="lead" className="max-w-full text-center">
          {t("locked.title")}
        </Heading>
        <View className="max-w-full flex-row flex-wrap justify-center gap-x-5 gap-y-1">
          {needs.map(({ icon, words }) => (
            <View key={words} className="max-w-full flex-row items-center gap-1.5">
              <Icon of={icon} size={16} colour="chalk" />
              <Text variant="control" className="shrink">
                {words}
              </Text>
            </View>
          ))}
        </View>
        <Text variant="detail" tone="soft" className="max-w-full text-center">
          {t("locked.body")}
        </Text>
      </View>
      <Button writes={false} label={t("locked.log")} onPress={() => router.push("/log")} />
    </Card>
  );
}
