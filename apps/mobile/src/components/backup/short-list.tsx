import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { Text } from "~/components/ui/text";

const AT_FIRST = 4;
const MORE = 50;

/** A line for each item, the first few at once and the others on request. */
export function ShortList<Item>({ items, nameOf }: { items: Item[]; nameOf: (item: Item) => string }) {
  const { t } = useTranslation("backup");
  const [shown, setShown] = useState(AT_FIRST);
  return (
    <View className="items-start gap-1">
      {items.slice(0, shown).map((item, index) => (
        <Text key={index} variant="detail" tone="soft" className="max-w-full">
          {nameOf(item)}
        </Text>
      ))}
      {items.length > shown && (
        <View className="-ml-2 max-w-full">
          <Button look="quiet" label={t("restore.showMore")} onPress={() => setShown(shown + MORE)} />
        </View>
      )}
    </View>
  );
}
