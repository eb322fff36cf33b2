import { asIncoming, type Imported } from "@allergy-diary/data/backup";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { PlanScreen } from "./plan-screen";
import { RestoreChanges } from "./restore-changes";
import { useRestorePlan } from "./use-restore-plan";

interface ImportPreviewProps {
  title: string;
  /** Read once, as the screen opens. */
  imported: Imported;
  onBack: () => void;
  /** Stands below the changes. */
  children?: ReactNode;
}

/** Entries from elsewhere go through the restore's preview and Undo. They only ever add to the diary. */
export function ImportPreview({ title, imported, onBack, children }: ImportPreviewProps) {
  const { t } = useTranslation("backup");
  const [file] = useState(() => asIncoming(imported));
  const state = useRestorePlan(file, { mode: "import" });
  return (
    <PlanScreen title={title} confirm={t("mode.add")} state={state} onBack={onBack}>
      {(plan) => (
        <>
          <RestoreChanges plan={plan} state={state} />
          {children}
        </>
      )}
    </PlanScreen>
  );
}
