import { type Restorable, summariseBackup } from "@allergy-diary/domain/backup";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/ui/card";
import { Section } from "~/components/ui/section";
import { useToday } from "~/hooks/use-clock";
import { useFormats } from "~/hooks/use-formats";
import { Fact } from "./fact";

/** Enough to know a backup by. */
export function BackupContents({ backup }: { backup: Restorable }) {
  const { t } = useTranslation("backup");
  const { day, number } = useFormats();
  const today = useToday();
  const { madeOn, span, entries, home } = useMemo(() => summariseBackup(backup, today), [backup, today]);
  return (
    <Section label={t("restore.holds")}>
      <Card>
        <Fact label={t("restore.madeOn")} value={day(madeOn)} />
        <Fact label={t("kinds.entries")} value={number(entries)} />
        {span && <Fact label={t("restore.span")} value={`${day(span.first)} – ${day(span.last)}`} />}
        {home && <Fact label={t("restore.home")} value={home} />}
      </Card>
    </Section>
  );
}
