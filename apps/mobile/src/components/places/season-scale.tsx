import { BANDS, type Sensitivity } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "~/components/ui/text";
import { palette } from "~/styles/tokens";

/** What a season's bars and their colours stand for. */
export function SeasonScale({ types }: { types: readonly Sensitivity[] }) {
  const { t } = useTranslation(["places", "common"]);
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-x-3">
        {BANDS.map((band) => (
          <View key={band} className="flex-row items-center gap-1.5">
            <View className="h-2 w-2 rounded-full" style={{ backgroundColor: palette[band] }} />
            <Text variant="caption" tone="soft">
              {t(`common:band.${band}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" tone="faint">
        {types.includes("dustMite") ? `${t("season.scale")} ${t("season.dustMite")}` : t("season.scale")}
      </Text>
    </View>
  );
}
