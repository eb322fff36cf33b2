import { LIMITS } from "@allergy-diary/domain";
import type { Imported } from "@allergy-diary/domain/importing";
import { useTranslation } from "react-i18next";
import { Fact } from "~/components/backup/fact";
import { ShortList } from "~/components/backup/short-list";
import { Card } from "~/components/ui/card";
import { Section } from "~/components/ui/section";
import { useFormats } from "~/hooks/use-formats";

/** Names every row and column that does not come in as it stands. */
export function RowsLeftOut({ imported, columns }: { imported: Imported; columns: string[] }) {
  const { t } = useTranslation("importing");
  const { number } = useFormats();
  const { leftOut, shortened, alreadyHere } = imported;
  if (leftOut.length + columns.length + shortened.length + alreadyHere === 0) return null;
  return (
    <Section label={t("rows.title")}>
      <Card>
        {alreadyHere > 0 && <Fact label={t("rows.alreadyHere")} value={number(alreadyHere)} />}
        {leftOut.length > 0 && (
          <>
            <Fact label={t("rows.unusable")} value={number(leftOut.length)} />
            <ShortList
              items={leftOut}
              nameOf={({ row, text, fault }) => t("rows.named", { row, text: text || "–", fault: t(`fault.${fault}`) })}
            />
          </>
        )}
        {shortened.length > 0 && (
          <>
            <Fact label={t("rows.shortened", { limit: LIMITS.noteLength })} value={number(shortened.length)} />
            <ShortList inline items={shortened} nameOf={(row) => t("rows.numbered", { row })} />
          </>
        )}
        {columns.length > 0 && (
          <>
            <Fact label={t("rows.columns")} value={number(columns.length)} />
            <ShortList inline items={columns} nameOf={String} />
          </>
        )}
      </Card>
    </Section>
  );
}
