import { bandOf } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { useTextScale } from "~/lib/text-scale";
import { palette } from "~/styles/tokens";
import { ABOUT } from "./estimate-note";

const SIZE = 84;

/** Three quarters of a circle, open at the bottom. */
export function ScoreDial({ score, isEstimate }: { score: number | null; isEstimate: boolean }) {
  const { t } = useTranslation("forecast");
  const { number } = useFormats();
  return (
    <View className="items-center justify-center">
      <CircularProgress
        size={SIZE * Math.min(2, Math.max(1, useTextScale()))}
        width={6}
        arcSweepAngle={270}
        rotation={225}
        lineCap="round"
        fill={10 * (score ?? 0)}
        tintColor={palette[bandOf(score ?? 0)]}
        backgroundColor={palette.line}
      />
      <Text variant="title" tone={score === null ? "faint" : "chalk"} className="absolute">
        {isEstimate && (
          <Text variant="detail" tone="soft">
            {ABOUT}
          </Text>
        )}
        {score === null ? "–" : number(score, 1)}
      </Text>
      <Text variant="caption" tone="faint" className="absolute bottom-0">
        {t("ofTen")}
      </Text>
    </View>
  );
}
