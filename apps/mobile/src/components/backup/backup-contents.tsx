import { type Backup, summariseBackup } from "@allergy-diary/domain/backup";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text tone="soft">{label}</Text>
      <Text variant="strong">{value}</Text>
    </View>
  );
}

export function BackupContents({ backup }: { backup: Backup }) {
  const { t } = useTranslation("backup");
  const { day, number } = useFormats();
  const { madeOn, span, ...counts } = useMemo(() => summariseBackup(backup), [backup]);
  return (
    <Section label={t("restore.holds")}>
      <Card>
        <Fact label={t("restore.madeOn")} value={day(madeOn)} />
        {span && <Fact label={t("restore.span")} value={`${day(span.first)} – ${day(span.last)}`} />}
        {(["entries", "ownTags", "conditionDays", "places"] as const).map((name) => (
          <Fact key={name} label={t(`restore.${name}`)} value={number(counts[name])} />
        ))}
      </Card>
    </Section>
  );
}
