import CircleAlert from "lucide-react-native/icons/circle-alert";
import Sheet from "lucide-react-native/icons/sheet";
import { useTranslation } from "react-i18next";
import { WorkProgress } from "~/components/backup/work-progress";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { FieldError } from "~/components/ui/field";
import { Screen } from "~/components/ui/screen";
import { EmptyView } from "~/components/ui/states";
import { ColumnsStep } from "./columns-step";
import { MeaningsStep } from "./meanings-step";
import { PreviewStep } from "./preview-step";
import { useImport } from "./use-import";

export function ImportScreen() {
  const { t } = useTranslation(["importing", "backup"]);
  const state = useImport();
  const { draft, failure, running, share } = state;

  if (draft?.step === "columns") return <ColumnsStep draft={draft} state={state} />;
  if (draft?.step === "meanings" && draft.surveyed)
    return <MeaningsStep draft={draft} surveyed={draft.surveyed} state={state} />;
  if (draft?.imported) return <PreviewStep draft={draft} imported={draft.imported} state={state} />;

  const footer = (
    <>
      {running === "read" && <WorkProgress label={t("reading")} share={share} />}
      <Button
        label={t(failure ? "backup:restore.chooseAnother" : "backup:restore.choose")}
        busy={Boolean(running)}
        onPress={state.choose}
      />
    </>
  );
  return (
    <Screen title={t("title")} footer={footer}>
      {failure ? (
        <EmptyView icon={CircleAlert} title={t("backup:refused.title")}>
          <Card>
            <FieldError
              message={
                failure.reason === "unreadable" || failure.reason === "backup"
                  ? t("backup:refused.unreadable")
                  : t(`refused.${failure.reason}`, { row: failure.row })
              }
            />
          </Card>
        </EmptyView>
      ) : (
        <EmptyView icon={Sheet} title={t("choose.title")} body={t("choose.body")} />
      )}
    </Screen>
  );
}
