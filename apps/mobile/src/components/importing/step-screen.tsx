import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { WorkProgress } from "~/components/backup/work-progress";
import { Button } from "~/components/ui/button";
import { FieldError } from "~/components/ui/field";
import { Screen } from "~/components/ui/screen";
import { useAndroidBack } from "~/lib/navigation";
import type { Draft, ImportState } from "./use-import";

export interface StepProps {
  draft: Draft;
  state: ImportState;
}

interface StepScreenProps extends StepProps {
  /** What is still to answer. It is shown once the person tries to go on. */
  problem: string | null;
  scroll?: boolean;
  children: ReactNode;
}

export function StepScreen({ draft, state, problem, scroll, children }: StepScreenProps) {
  const { t } = useTranslation(["importing", "common"]);
  const [hasTried, setTried] = useState(false);
  const back = () => !state.running && state.back(draft);
  useAndroidBack(back);
  const footer = (
    <>
      <FieldError message={(hasTried && problem) || (state.failure && t("common:readFailed.title"))} />
      {state.running && <WorkProgress label={t("reading")} share={state.share} />}
      <Button
        label={t("common:actions.continue")}
        busy={Boolean(state.running)}
        onPress={() => (problem ? setTried(true) : state.next(draft))}
      />
    </>
  );
  return (
    <Screen title={t("title")} onBack={back} footer={footer} scroll={scroll}>
      {children}
    </Screen>
  );
}
