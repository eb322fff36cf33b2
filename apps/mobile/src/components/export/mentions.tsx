import type { Mention } from "@allergy-diary/domain/report";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";

const LATEST_DAYS = 3;

/** Stands above Share, where it cannot be scrolled out of sight. */
export function Mentions({ mentions }: { mentions: Mention[] }) {
  const { t } = useTranslation("sharing");
  const { day } = useFormats();
  if (mentions.length === 0) return null;

  function placesOf({ notes, treatments, inQuestion }: Mention) {
    const days = [...(notes.length > LATEST_DAYS ? ["…"] : []), ...notes.slice(-LATEST_DAYS).map((date) => day(date))];
    return [
      ...(notes.length > 0 ? [t("mention.notes", { days: days.join(", ") })] : []),
      ...treatments.map((name) => t("mention.treatment", { name })),
      ...(inQuestion ? [t("mention.question")] : []),
    ].join(", ");
  }
  return (
    <ScrollView tabIndex={0} className="max-h-24 grow-0">
      <Text role="alert" variant="detail" tone="danger">
        {mentions.map((mention) => t("mention.line", { tag: mention.tag, places: placesOf(mention) })).join("\n")}
      </Text>
    </ScrollView>
  );
}
