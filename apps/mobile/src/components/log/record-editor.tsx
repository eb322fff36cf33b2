import { useMutation } from "@tanstack/react-query";
import clsx from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { showToast, showWriteFailure, undoAction } from "~/components/ui/toast";
import { goBack } from "~/lib/navigation";
import { useTextScale } from "~/lib/text-scale";

/** Saving and removing in the sheet of a tag or a medicine. Both close it; a removal offers Undo. */
export function useRecordEditor<Item extends { removed: boolean }>(put: (item: Item) => Promise<Item>) {
  const { t } = useTranslation("settings");
  const { mutate, isPending } = useMutation({ mutationFn: put, onError: showWriteFailure });
  function store(item: Item, onSuccess: (stored: Item) => void) {
    if (!isPending) mutate(item, { onSuccess });
  }
  return {
    save: (item: Item) => store(item, goBack),
    remove: (item: Item, name: string) =>
      store({ ...item, removed: true }, (stored) => {
        goBack();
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
