import { dayOf, type Entry } from "@allergy-diary/domain";
import { type Imported, unusedHeadings } from "@allergy-diary/domain/importing";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Fact } from "~/components/backup/fact";
import { ImportPreview } from "~/components/backup/import-preview";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { Screen } from "~/components/ui/screen";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { goBack } from "~/lib/navigation";
import { RowsLeftOut } from "./rows-left-out";
import type { StepProps } from "./step-screen";

/** By these two the person can tell whether the dates and values were read as they meant them. */
function FirstAndLast({ entries: [start, ...others] }: { entries: Entry[] }) {
  const { t } = useTranslation(["importing", "common"]);
  const formats = useFormats();
  if (!start) return null;
  const first = others.reduce((found, entry) => (entry.loggedAt < found.loggedAt ? entry : found), start);
  const last = others.reduce((found, entry) => (entry.loggedAt > found.loggedAt ? entry : found), start);
  return (
    <Section label={t("firstAndLast")}>
      <Card>
        {[...new Set([first, last])].map(({ id, loggedAt, severity }) => (
          <Fact
            key={id}
            label={formats.day(dayOf(loggedAt), "medium")}
            value={`${severity} ${t(`common:severity.${severity}`)}`}
          />
        ))}
      </Card>
    </Section>
  );
}

export function PreviewStep({ draft, imported, state }: StepProps & { imported: Imported }) {
  const { t } = useTranslation(["importing", "backup", "common"]);
  const { own, table, columns } = draft;
  const unused = useMemo(() => (own ? [] : unusedHeadings(table, columns)), [own, table, columns]);
  const [title, back] = [t("title"), () => state.back(draft)];
  const { lists, leftOut } = imported;
  const rows = <RowsLeftOut imported={imported} columns={unused} />;
  if (lists.entries.length + lists.remedies.length > 0)
    return (
      <ImportPreview title={title} imported={lists} onBack={back}>
        <FirstAndLast entries={lists.entries} />
        {rows}
      </ImportPreview>
    );
  return (
    <Screen title={title} onBack={back} footer={<Button label={t("common:actions.done")} onPress={goBack} />}>
      <Text variant="strong">{t(leftOut.length > 0 ? "noEntries" : "backup:changes.hasEverything")}</Text>
      {rows}
    </Screen>
  );
}
