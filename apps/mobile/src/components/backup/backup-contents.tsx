import { type Restorable, summariseBackup } from "@allergy-diary/domain/backup";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/ui/card";
import { Section } from "~/components/ui/section";
import { useToday } from "~/hooks/use-clock";
import { useFormats } from "~/hooks/use-formats";
import { Fact } from "./fact";

const COUNTS = ["entries", "ownTags", "medicines", "remedies", "conditionDays", "places"] as const;

export function BackupContents({ backup }: { backup: Restorable }) {
  const { t } = useTranslation("backup");
  const { day, number } = useFormats();
  const today = useToday();
  const { madeOn, span, ...counts } = useMemo(() => summariseBackup(backup, today), [backup, today]);
  return (
    <Section label={t("restore.holds")}>
      <Card>
        <Fact label={t("restore.madeOn")} value={day(madeOn)} />
        {span && <Fact label={t("restore.span")} value={`${day(span.first)} – ${day(span.last)}`} />}
        {COUNTS.filter((name) => name === "entries" || counts[name] > 0).map((name) => (
          <Fact key={name} label={t(`restore.${name}`)} value={number(counts[name])} />
        ))}
      </Card>
    </Section>
  );
}
