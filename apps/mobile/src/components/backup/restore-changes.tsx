import { clockTimeOf, dayOf, type Entry } from "@allergy-diary/domain";
import type { RestoreOutcome } from "@allergy-diary/domain/backup";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/ui/card";
import { Divider, SwitchRow } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { useFormats } from "~/hooks/use-formats";
import { Fact } from "./fact";
import { ShortList } from "./short-list";

interface RestoreChangesProps {
  /** What happens if the deleted entries stay deleted. */
  changes: RestoreOutcome;
  bringBack: boolean;
  onBringBack: (bringBack: boolean) => void;
  disabled: boolean;
}

export function RestoreChanges({ changes, bringBack, onBringBack, disabled }: RestoreChangesProps) {
  const { t } = useTranslation("backup");
  const { day, time, number } = useFormats();
  const { entriesAdded, entriesUpdated, stayDeleted } = changes;
  const nameOf = ({ loggedAt, severity }: Entry) =>
    t("changes.entry", { day: day(dayOf(loggedAt)), time: time(clockTimeOf(loggedAt)), severity });
  return (
    <Section label={t("changes.title")}>
      <Card>
        <Fact label={t("changes.added")} value={number(entriesAdded + (bringBack ? stayDeleted.length : 0))} />
        <Fact label={t("changes.updated")} value={number(entriesUpdated)} />
        {stayDeleted.length > 0 && (
          <>
            <Divider />
            <Fact label={t("changes.deleted")} value={number(stayDeleted.length)} />
            <ShortList items={stayDeleted} nameOf={nameOf} />
            <SwitchRow
              bare
              title={t("changes.bringBack")}
              value={bringBack}
              onChange={onBringBack}
              disabled={disabled}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
