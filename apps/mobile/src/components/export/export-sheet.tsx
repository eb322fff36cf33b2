import { useLocalSearchParams } from "expo-router";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "~/components/ui/button";
import { Sheet } from "~/components/ui/sheet";
import { EmptyView, PendingView } from "~/components/ui/states";
import { useToday } from "~/hooks/use-clock";
import { useLanguage } from "~/hooks/use-formats";
import { defaultChoices, type ExportChoices, hasReversedDates } from "./choices";
import { ExportOptions } from "./export-options";
import { ShortPreview, WholePreview } from "./export-preview";
import { ShareButton } from "./share-button";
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

export function ExportSheet() {
  const { t } = useTranslation("sharing");
  const { period } = useLocalSearchParams<{ period?: string }>();
  const [choices, setChoices] = useState(defaultChoices(period, useToday(), useLanguage()));
  const [showsAll, setShowsAll] = useState(false);
  const change = (changed: Partial<ExportChoices>) => setChoices((before) => ({ ...before, ...changed }));

  const { document, reads } = useExportDocument(choices);
  const preview = useMemo(() => document?.preview(false), [document]);
  const footer = <ShareButton format={choices.format} document={document} />;

  if (showsAll && document) {
    const back = <IconButton icon={Minimize2} label={t("options")} onPress={() => setShowsAll(false)} />;
    return (
      <Sheet full scroll={false} title={t("preview")} action={back} footer={footer}>
        <WholePreview document={document} />
      </Sheet>
    );
  }
  return (
    <Sheet full title={t("title")} footer={footer}>
      <ExportOptions choices={choices} onChange={change} />
      {document === undefined && <PendingView reads={reads} />}
      {document === null && <NothingToExport choices={choices} onChooseAll={() => change({ period: "all" })} />}
      {preview && <ShortPreview preview={preview} onSeeAll={() => setShowsAll(true)} />}
    </Sheet>
  );
}
