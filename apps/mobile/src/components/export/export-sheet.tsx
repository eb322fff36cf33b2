import CalendarOff from "lucide-react-native/icons/calendar-off";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ClockNotice } from "~/components/shell/clock-notice";
import { IconButton } from "~/components/ui/button";
import { Sheet } from "~/components/ui/sheet";
import { EmptyView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { useClockDoubt } from "~/hooks/use-clock-doubt";
import { type ExportChoices, hasReversedDates } from "./choices";
import { ExportContents } from "./export-contents";
import { ExportOptions } from "./export-options";
import { ShortPreview, WholePreview } from "./export-preview";
import { Mentions } from "./mentions";
import { Preparing } from "./preparing";
import { ShareButton } from "./share-button";
import { useExportChoices } from "./use-export-choices";
import { useExportDocument } from "./use-export-document";

function NothingToExport({ choices, onChooseAll }: { choices: ExportChoices; onChooseAll: () => void }) {
  const { t } = useTranslation("sharing");
  if (hasReversedDates(choices)) return null;
  const wayOut =
    choices.period === "all"
      ? { body: t("empty.diary") }
      : { action: { label: t("empty.action"), onPress: onChooseAll } };
  return <EmptyView icon={CalendarOff} title={t("empty.title")} {...wayOut} />;
}

function Misdated({ entries }: { entries: number }) {
  const { t } = useTranslation("sharing");
  const doubt = useClockDoubt();
  if (doubt !== null) return doubt && <ClockNotice {...doubt} />;
  return (
    <Text variant="detail" tone="soft">
      {t("misdated", { entries })}
    </Text>
  );
}

export function ExportSheet() {
  const { t } = useTranslation("sharing");
  const { choices, change, keptRead } = useExportChoices();
  const [showsAll, setShowsAll] = useState(false);

  const { document, preview, mentions, tags, misdated, reads, progress } = useExportDocument(
    choices,
    keptRead.isSuccess,
  );
  const footer = (
    <>
      <Mentions mentions={mentions} />
      <ShareButton choices={choices} document={document} />
    </>
  );

  if (showsAll && document) {
    const back = <IconButton icon={Minimize2} label={t("options")} onPress={() => setShowsAll(false)} />;
    return (
      <Sheet full scroll={false} title={t("preview")} action={back} footer={footer}>
        <WholePreview document={document} question={choices.question} />
      </Sheet>
    );
  }
  return (
    <Sheet full title={t("title")} footer={footer}>
      <ExportOptions choices={choices} onChange={change} />
      {keptRead.isSuccess && <ExportContents choices={choices} onChange={change} tags={tags} />}
      {misdated > 0 && <Misdated entries={misdated} />}
      {document === undefined && <Preparing reads={[keptRead, ...reads]} progress={progress} />}
      {document === null && <NothingToExport choices={choices} onChooseAll={() => change({ period: "all" })} />}
      {preview && <ShortPreview preview={preview} onSeeAll={() => setShowsAll(true)} />}
    </Sheet>
  );
}
