import type { OnProgress } from "@allergy-diary/domain/report";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { showToast } from "~/components/ui/toast";
import { CsvTable } from "./csv-table";
import type { ExportDocument, Preview } from "./documents";
import { PageView } from "./page-view";
import { Preparing } from "./preparing";
import { useSteps } from "./use-steps";

const PAGE_SHAPE = { aspectRatio: 8.25 / 11 };

function PreviewBody({ preview, scrolls }: { preview: Preview; scrolls: boolean }) {
  const label = useTranslation("sharing").t("preview");
  if (preview.format === "html")
    return <PageView html={preview.html} width={preview.width} label={label} scrolls={scrolls} />;
  if (preview.format === "csv") return <CsvTable rows={preview.rows} label={label} scrolls={scrolls} />;
  return (
    <Text selectable variant="detail" className="p-4">
      {preview.text.trimEnd()}
    </Text>
  );
}

function CopyButton({ text }: { text: string }) {
  const { t } = useTranslation("sharing");
  async function copy() {
    if (await setStringAsync(text).catch(() => false)) showToast(t("copied"));
    else showToast(t("failed.copy"), { tone: "danger" });
  }
  return <Button look="quiet" icon={Copy} label={t("copy")} onPress={() => void copy()} />;
}

/** Page one, the first rows or the whole text, below the options. */
export function ShortPreview({ preview, onSeeAll }: { preview: Preview; onSeeAll: () => void }) {
  const { t } = useTranslation(["sharing", "common"]);
  const size =
    preview.format === "html"
      ? t("pages", { count: preview.pages })
      : preview.format === "csv" && t("common:entries", { count: preview.entries });
  return (
    <Section
      label={size ? `${t("preview")} · ${size}` : t("preview")}
      aside={
        preview.format === "text" ? (
          <CopyButton text={preview.text} />
        ) : (
          <Button look="quiet" writes={false} icon={Maximize2} label={t("seeAll")} onPress={onSeeAll} />
        )
      }
    >
      <View className="overflow-hidden rounded-md border border-line bg-page">
        {preview.format === "html" ? (
          <View aria-hidden pointerEvents="none" style={PAGE_SHAPE}>
            <PreviewBody preview={preview} scrolls={false} />
          </View>
        ) : (
          <PreviewBody preview={preview} scrolls={false} />
        )}
      </View>
    </Section>
  );
}

/** Every page or row, filling the sheet. */
export function WholePreview({ document, question }: { document: ExportDocument; question: string }) {
  const job = useCallback(
    (onProgress: OnProgress) => document.preview(question, true, onProgress),
    [document, question],
  );
  const { read, progress } = useSteps(job);
  return read.data ? <PreviewBody preview={read.data} scrolls /> : <Preparing reads={[read]} progress={progress} />;
}
