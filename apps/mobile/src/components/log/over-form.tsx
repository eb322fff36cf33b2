import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { Sheet } from "~/components/ui/sheet";

/** What the form has no room for opens over it. Its choices reach the form at once, so Done only closes. */
export function OverForm({ onClose, ...sheet }: ComponentProps<typeof Sheet> & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      onClose={onClose}
      footer={<Button writes={false} label={t("actions.done")} onPress={onClose} />}
    />
  );
}
