import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { ChipChoice } from "~/components/ui/chip";
import { FieldError } from "~/components/ui/field";
import { Section } from "~/components/ui/section";
import { Sheet } from "~/components/ui/sheet";
import { PendingView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { useTags } from "~/hooks/use-tags";
import { goBack } from "~/lib/navigation";
import { Note } from "./note";
import { useOpenedSubject } from "./opened-subject";
import { useTagTest } from "./use-tag-test";

/** Starts a test, of the tag that it was opened on if any, or stops the running one. */
export function SuspectSheet() {
  const { t } = useTranslation("insights");
  const { query, byId } = useTags();
  const { running, isOffered, start, stop } = useTagTest();
  const [picked, setPicked] = useState(useOpenedSubject("/suspect"));
  const [wasRefused, setRefused] = useState(false);
  const chosen = picked && isOffered(picked) ? picked : running?.id;
  const isRunning = running !== undefined && chosen === running.id;
  const ownFirst = [...byId.values()].sort((a, b) => Number(a.isDefault) - Number(b.isDefault));

  async function confirm() {
    if (!chosen) return setRefused(true);
    if (await (isRunning ? stop() : start(chosen))) goBack();
  }

  const footer = (
    <>
      <FieldError message={wasRefused && !chosen && t("test.choose")} />
      {running && <Note>{t(isRunning ? "test.running" : "test.replaces", { tag: running.name })}</Note>}
      <Button
        look={isRunning ? "secondary" : "primary"}
        label={t(isRunning ? "test.stop" : "test.start")}
        onPress={() => void confirm()}
      />
    </>
  );

  return (
    <Sheet full title={t("test.title")} footer={query.data && footer}>
      <Note>{t("test.intro")}</Note>
      <Text variant="control">{t("test.safety")}</Text>
      {query.data ? (
        <Section label={t("test.tag")}>
          <ChipChoice
            label={t("test.tag")}
            options={ownFirst.map(({ id }) => id).filter(isOffered)}
            value={chosen ?? null}
            nameOf={(id) => byId.get(id)?.name ?? ""}
            onChange={setPicked}
          />
        </Section>
      ) : (
        <PendingView reads={[query]} />
      )}
    </Sheet>
  );
}
