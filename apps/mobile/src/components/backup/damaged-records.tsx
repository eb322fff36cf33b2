import type { DamagedRecord } from "@allergy-diary/domain/backup";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/ui/card";
import { FieldError } from "~/components/ui/field";
import { Section } from "~/components/ui/section";
import { useFormats } from "~/hooks/use-formats";
import { ShortList } from "./short-list";

export function DamagedRecords({ records }: { records: DamagedRecord[] }) {
  const { t } = useTranslation("backup");
  const formats = useFormats();

  function nameOf({ kind, position, day, label }: DamagedRecord) {
    const what = t(`damaged.kind.${kind}`);
    if (kind === "profile") return what;
    const which = label ?? (day ? formats.day(day) : t("damaged.position", { position }));
    return `${what} · ${which}`;
  }

  return (
    <Section label={t("damaged.title")}>
      <Card>
        <FieldError message={t("damaged.body", { count: records.length })} />
        <ShortList items={records} nameOf={nameOf} />
      </Card>
    </Section>
  );
}
