import { useMutation } from "@tanstack/react-query";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { showToast } from "~/components/ui/toast";
import { ShareError } from "~/lib/outgoing-file";
import type { ExportChoices } from "./choices";
import type { ExportDocument } from "./documents";

const afterPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** `document` is absent while there is nothing to share. */
export function ShareButton({
  choices: { format, question },
  document,
}: {
  choices: ExportChoices;
  document?: ExportDocument | null;
}) {
  const { t } = useTranslation("sharing");
  const { mutate, isPending } = useMutation({
    // A long report takes a moment to write, so the button first shows that it is busy.
    mutationFn: (previewed: ExportDocument) => afterPaint().then(() => previewed.share(question)),
    onError: (error) =>
      showToast(t(`failed.${error instanceof ShareError ? error.reason : "write"}`), { tone: "danger" }),
    gcTime: 0,
  });
  return (
    <Button
      icon={Share}
      label={t(`share.${format}`)}
      disabled={!document}
      busy={isPending}
      onPress={() => document && mutate(document)}
    />
  );
}
