import { useMutation } from "@tanstack/react-query";
import clsx from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { showToast, showWriteFailure, undoAction } from "~/components/ui/toast";
import { goBack } from "~/lib/navigation";
import { useTextScale } from "~/lib/text-scale";

/** Runs one write at a time, and closes the sheet after it. A failure leaves the sheet as it was, and says so. */
export function useSheetWriter() {
  const { mutate, isPending } = useMutation({
    mutationFn: (write: () => Promise<unknown>) => write(),
    onError: showWriteFailure,
  });
  return (write: () => Promise<unknown>) => void (isPending || mutate(write, { onSuccess: goBack }));
}

/** Saving and removing in a tag's sheet. A removal offers Undo. */
export function useRecordEditor<Item extends { removed: boolean }>(put: (item: Item) => Promise<Item>) {
  const { t } = useTranslation("settings");
  const write = useSheetWriter();
  return {
    save: (item: Item) => write(() => put(item)),
    remove: (item: Item, name: string) =>
      write(async () => {
        const stored = await put({ ...item, removed: true });
        showToast(t("removed", { name }), { actions: [undoAction(() => put({ ...stored, removed: false }))] });
      }),
  };
}

export function EditorButtons({ onSave, onRemove }: { onSave: () => void; onRemove?: () => void }) {
  const { t } = useTranslation(["settings", "common"]);
  const isSideBySide = useTextScale() <= 1.4;
  return (
    <View className={clsx("gap-2", isSideBySide && "flex-row")}>
      {onRemove && <Button fill={isSideBySide} look="danger" label={t("remove")} onPress={onRemove} />}
      <Button fill={isSideBySide} label={t("common:actions.save")} onPress={onSave} />
    </View>
  );
}
