import { View } from "react-native";
import { Text, type TextProps } from "~/components/ui/text";

/** Short facts side by side. A line breaks between them before it breaks inside one. */
export function FactLine({ facts, ...look }: { facts: string[] } & Pick<TextProps, "variant" | "tone">) {
  return (
    <View className="flex-row flex-wrap gap-x-4">
      {facts.map((fact) => (
        <Text key={fact} className="shrink" {...look}>
          {fact}
        </Text>
      ))}
    </View>
  );
}
