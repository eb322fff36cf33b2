import { COLUMN_ROLES, type ColumnRole, examplesOf, withColumn } from "@allergy-diary/domain/importing";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { Divider, OptionRow, Row } from "~/components/ui/row";
import { Sheet } from "~/components/ui/sheet";
import { Heading } from "~/components/ui/text";
import { type StepProps, StepScreen } from "./step-screen";

const isNeeded = (role: ColumnRole) => role === "date" || role === "severity";

/** Which column holds what, each shown with the person's own first values. */
export function ColumnsStep({ draft, state }: StepProps) {
  const { t } = useTranslation("importing");
  const [asked, setAsked] = useState<ColumnRole | null>(null);
  const { table, columns } = draft;
  const nameOf = (column: number) => table.headings[column] || t("columns.numbered", { number: column + 1 });
  const valuesOf = (column: number) => examplesOf(table, column).join(" · ");

  const describe = (column: number, values = valuesOf(column)) =>
    values ? t("columns.chosen", { name: nameOf(column), values }) : nameOf(column);

  function pick(role: ColumnRole, column: number | null) {
    state.setDraft({ ...draft, columns: withColumn(columns, role, column) });
    setAsked(null);
  }

  const isOpen = COLUMN_ROLES.some((role) => isNeeded(role) && columns[role] === null);
  return (
    <>
      <View className="flex-1" aria-hidden={asked !== null}>
        <StepScreen draft={draft} state={state} problem={isOpen ? t("columns.needed") : null}>
          <View className="gap-3">
            <Heading variant="lead">{t("columns.question")}</Heading>
            <Card flush>
              {COLUMN_ROLES.map((role, at) => {
                const column = columns[role];
                const none = t(isNeeded(role) ? "columns.choose" : "columns.none");
                return (
                  <Fragment key={role}>
                    {at > 0 && <Divider />}
                    <Row
                      title={t(`role.${role}`)}
                      detail={column === null ? none : describe(column)}
                      onPress={() => setAsked(role)}
                    />
                  </Fragment>
                );
              })}
            </Card>
          </View>
        </StepScreen>
      </View>
      {asked && (
        <Sheet title={t(`role.${asked}`)} onClose={() => setAsked(null)}>
          <View role="radiogroup" aria-label={t(`role.${asked}`)} className="gap-2">
            {[...(isNeeded(asked) ? [] : [null]), ...table.headings.keys()].map((column) => (
              <OptionRow
                key={column}
                role="radio"
                title={column === null ? t("columns.none") : nameOf(column)}
                detail={column === null ? undefined : valuesOf(column)}
                selected={columns[asked] === column}
                onPress={() => pick(asked, column)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
