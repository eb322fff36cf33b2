import { useTranslation } from "react-i18next";
import { Card } from "~/components/ui/card";
import { Divider, Row } from "~/components/ui/row";
import { Sheet } from "~/components/ui/sheet";

interface RenameQuestionProps {
  before: string;
  after: string;
  onCorrect: () => void;
  onReplace: () => void;
  onClose: () => void;
}

/** A new name may mend a typing mistake, or mean another medicine or dose. Only the person knows. */
export function RenameQuestion({ onCorrect, onReplace, onClose, ...names }: RenameQuestionProps) {
  const { t } = useTranslation("treatments");
  return (
    <Sheet title={t("rename.title")} onClose={onClose}>
      <Card flush>
        <Row writes title={t("rename.correct")} detail={t("rename.correctDetail", names)} onPress={onCorrect} />
        <Divider />
        <Row writes title={t("rename.replace")} detail={t("rename.replaceDetail", names)} onPress={onReplace} />
      </Card>
    </Sheet>
  );
}
