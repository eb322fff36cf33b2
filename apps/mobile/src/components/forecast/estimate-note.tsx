import { useTranslation } from "react-i18next";
import { Text } from "~/components/ui/text";

export const ABOUT = "≈";

/** A figure as it is shown: an estimate never looks like a reading. */
export const marked = (figure: string, isEstimate = false) => (isEstimate ? ABOUT + figure : figure);

/** Says what the mark means. */
export function EstimateNote() {
  const { t } = useTranslation("forecast");
  return (
    <Text variant="caption" tone="soft">
      {`${ABOUT} ${t("estimate")}`}
    </Text>
  );
}
