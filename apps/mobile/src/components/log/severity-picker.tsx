import { SEVERITIES, type Severity, severityBand } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { useTextScale } from "~/lib/text-scale";
import { palette, tint } from "~/styles/tokens";

interface SeverityPickerProps {
  label: string;
  /** Left out where a tap saves at once, so that there is nothing to stay selected. */
  value?: Severity | null;
  onPick: (severity: Severity) => void;
}

const WIDTH_FOR_WORDS = 350;

export function SeverityPicker({ label, value, onPick }: SeverityPickerProps) {
  const { t } = useTranslation(["common", "log"]);
  const isChoice = value !== undefined;
  const wordsFit = useWindowDimensions().width / useTextScale() >= WIDTH_FOR_WORDS;
  return (
    <View>
      <View role={isChoice ? "radiogroup" : "group"} aria-label={label} className="flex-row gap-1">
        {SEVERITIES.map((severity) => {
          const band = severityBand(severity);
          const selected = severity === value;
          const words = { severity, word: t(`severity.${severity}`) };
          return (
            <Touchable
              key={severity}
              fill
              writes={!isChoice}
              role={isChoice ? "radio" : "button"}
              aria-checked={isChoice ? selected : undefined}
              aria-label={t(isChoice ? "log:severity.option" : "log:quick.option", words)}
              onPress={() => onPick(severity)}
              className="items-center gap-0.5"
            >
              <View
                className="min-h-11 items-center justify-center self-stretch rounded-md border"
                style={{
                  backgroundColor: selected ? tint(band) : palette.raised,
                  borderColor: palette[selected ? band : "line"],
                }}
              >
                <Text variant="heading" tone={band}>
                  {severity}
                </Text>
              </View>
              {wordsFit && (
                <Text variant="caption" tone={selected ? "chalk" : "soft"} className="-mx-2 text-center">
                  {words.word}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
      {!wordsFit && (
        <Text variant="caption" tone="soft" className="mt-1 text-center">
          {typeof value === "number" ? t(`severity.${value}`) : `0 ${t("severity.0")} – 5 ${t("severity.5")}`}
        </Text>
      )}
    </View>
  );
}
