import { severityBand } from "@allergy-diary/domain";
import { View } from "react-native";
import { tint } from "~/styles/tokens";
import { Text } from "./text";

export function SeverityMark({ severity }: { severity: number }) {
  const band = severityBand(severity);
  return (
    <View
      className="min-h-9 min-w-9 items-center justify-center rounded-md px-1"
      style={{ backgroundColor: tint(band) }}
    >
      <Text variant="lead" tone={band}>
        {severity}
      </Text>
    </View>
  );
}
