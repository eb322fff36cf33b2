import { runInSlices } from "@allergy-diary/data/insights";
import { useMutation } from "@tanstack/react-query";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { ProgressLine } from "~/components/ui/progress-line";
import { showToast } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { ShareError } from "~/lib/outgoing-file";
import { noteScreenChange } from "~/stores/tap-store";
import type { ExportChoices } from "./choices";
import type { ExportDocument } from "./documents";
import { useProgress } from "./use-steps";

/** `document` is absent while there is nothing to share. */
export function ShareButton({
  choices: { format, question },
  document,
}: {
  choices: ExportChoices;
  document?: ExportDocument | null;
}) {
  const { t } = useTranslation("sharing");
  const db = useDatabase();
  const { progress, startProgress } = useProgress();
  const { mutate, isPending } = useMutation({
    mutationFn: async (previewed: ExportDocument) =>
      previewed.share(await runInSlices(db, previewed.write(question, startProgress()))),
    onError: (error) =>
      showToast(t(`failed.${error instanceof ShareError ? error.reason : "write"}`), { tone: "danger" }),
    gcTime: 0,
  });
  function share() {
    // The system's sheet comes over the screen, and a download is over before a double tap is.
    noteScreenChange();
    if (document) mutate(document);
  }
  return (
    <>
      {isPending && progress !== null && <ProgressLine share={progress} label={t("preparing")} />}
      <Button icon={Share} label={t(`share.${format}`)} disabled={!document} busy={isPending} onPress={share} />
    </>
  );
}
