import { OutdatedPlanError } from "@allergy-diary/data/backup";
import { changesNothing, type RestorePlan } from "@allergy-diary/domain/backup";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { FieldError } from "~/components/ui/field";
import { Screen } from "~/components/ui/screen";
import { PendingView } from "~/components/ui/states";
import { RestoreOutcome } from "./restore-outcome";
import type { RestoreState } from "./use-restore-plan";
import { WorkProgress } from "./work-progress";

interface PlanScreenProps {
  title: string;
  /** The button that writes the plan. */
  confirm: string;
  state: RestoreState;
  onBack: () => void;
  children: (plan: RestorePlan) => ReactNode;
}

/** What a restore and an import share: the plan, its progress, and its result with Undo. */
export function PlanScreen({ title, confirm, state, onBack, children }: PlanScreenProps) {
  const { t } = useTranslation(["backup", "common"]);
  const { plan, restored, isUndone, choices, running, failed, share } = state;
  const progress = running && <WorkProgress label={t(`work.${running}`)} share={share} />;
  const doneWith = ({ profile }: RestorePlan["after"]) => (
    <Button
      writes={false}
      label={t("common:actions.done")}
      disabled={Boolean(running)}
      onPress={() => router.dismissTo(profile ? "/" : "/welcome")}
    />
  );

  if (restored) {
    const footer = (
      <>
        <FieldError message={failed?.name === "undo" && t("common:writeFailed")} />
        {progress}
        {doneWith(isUndone ? restored.before : restored.after)}
      </>
    );
    return (
      <Screen title={title} onBack={null} footer={footer}>
        <RestoreOutcome
          plan={restored}
          choices={choices}
          isUndone={isUndone}
          undo={{ busy: running === "undo", onPress: () => state.undo(restored) }}
        />
      </Screen>
    );
  }

  if (!plan)
    return (
      <Screen title={title} onBack={onBack} footer={progress}>
        <PendingView reads={[{ isError: Boolean(failed), refetch: () => state.choose({}) }]} />
      </Screen>
    );

  // Restoring the locked copy also takes it over, so it is never idle.
  const isIdle = changesNothing(plan.changes) && !choices.isLockedCopy;
  const footer = (
    <>
      <FieldError
        message={failed && t(failed.error instanceof OutdatedPlanError ? "refused.outdated" : "refused.write")}
      />
      {progress}
      {isIdle ? (
        doneWith(plan.before)
      ) : (
        <Button
          look={choices.mode === "replace" ? "danger" : "primary"}
          label={confirm}
          busy={Boolean(running)}
          onPress={() => state.apply(plan)}
        />
      )}
    </>
  );
  return (
    <Screen title={title} onBack={running === "write" ? null : onBack} footer={footer}>
      {children(plan)}
    </Screen>
  );
}
