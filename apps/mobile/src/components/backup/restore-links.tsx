import { entryCountQuery } from "@allergy-diary/data/backup";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { Notice } from "~/components/ui/notice";
import { Text } from "~/components/ui/text";
import { useDatabase } from "~/hooks/use-database";
import { useTextScale } from "~/lib/text-scale";
import { useFoundCopyNotice } from "./use-backup-notice";

export function FoundCopyNotice() {
  const notice = useFoundCopyNotice();
  return notice && <Notice {...notice} />;
}

/** The ways to begin with a diary that exists, and what they have brought so far. */
export function RestoreLinks() {
  const { t } = useTranslation(["backup", "common"]);
  const count = useQuery(entryCountQuery(useDatabase())).data;
  const isStacked = useTextScale() > 1.3;
  const link = { writes: false, look: "quiet", fill: !isStacked } as const;
  return (
    <View className="-my-3">
      {count ? (
        <Text variant="strong" className="text-center">
          {t("import.inDiary", { entries: t("common:entries", { count }) })}
        </Text>
      ) : null}
      <View className={isStacked ? undefined : "flex-row gap-2"}>
        <Button {...link} label={t("restore.title")} onPress={() => router.navigate("/restore")} />
        <Button {...link} label={t("import.link")} onPress={() => router.navigate("/import")} />
      </View>
    </View>
  );
}
