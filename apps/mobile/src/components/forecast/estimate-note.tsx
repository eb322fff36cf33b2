import type { Conditions, Source } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { Text } from "~/components/ui/text";

export const ABOUT = "≈";

/** A figure as it is shown: an estimate never looks like a reading. */
export const marked = (figure: string, isEstimate = false) => (isEstimate ? ABOUT + figure : figure);

export const hasEstimate = ({ source }: Conditions) => Object.values(source).includes("estimate");

/** A source's name, which for an estimate says what the mark means. */
export function useSourceName() {
  const { t } = useTranslation();
  return (source: Source) => (source === "estimate" ? `${ABOUT} ` : "") + t(`source.${source}`);
}

export function EstimateNote() {
  return (
    <Text variant="caption" tone="soft" className="shrink">
      {useSourceName()("estimate")}
    </Text>
  );
}
