import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { Text } from "~/components/ui/text";

const AT_FIRST = { lines: 3, inline: 12 };
const MORE = 50;

interface ShortListProps<Item> {
  items: Item[];
  nameOf: (item: Item) => string;
  /** Short names run on, with commas. */
  inline?: boolean;
}

/** Names each item, the first few at once and the others on request. */
export function ShortList<Item>({ items, nameOf, inline }: ShortListProps<Item>) {
  const { t } = useTranslation("backup");
  const [shown, setShown] = useState(AT_FIRST[inline ? "inline" : "lines"]);
  const names = items.slice(0, shown).map((item) => nameOf(item));
  return (
    <View className="items-start gap-1">
      {(inline ? [names.join(", ")] : names).map((line, index) => (
        <Text key={index} variant="detail" className="max-w-full">
          {line}
        </Text>
      ))}
      {items.length > shown && (
        <View className="-ml-2 max-w-full">
          <Button writes={false} look="quiet" label={t("restore.showMore")} onPress={() => setShown(shown + MORE)} />
        </View>
      )}
    </View>
  );
}
