import Archive from "lucide-react-native/icons/archive";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { Divider } from "~/components/ui/row";
import { CAN_KEEP_COPY } from "~/lib/copy-storage";
import { BriefsSwitch } from "./briefs-switch";
import { EncryptionStatement, Statement } from "./statement";

interface PrivacyPromisesProps {
  diaryInBriefs: boolean;
  onDiaryInBriefsChange: (value: boolean) => void;
}

export function PrivacyPromises({ diaryInBriefs, onDiaryInBriefsChange }: PrivacyPromisesProps) {
  const { t } = useTranslation("backup");
  return (
    <View className="gap-3">
      <Card flush>
        <BriefsSwitch value={diaryInBriefs} onChange={onDiaryInBriefsChange} />
      </Card>
      <Card flush>
        <EncryptionStatement />
        <Divider />
        <Statement icon={Archive} title={t("newPhone")} body={t(CAN_KEEP_COPY ? "copy.later" : "why")} />
      </Card>
    </View>
  );
}
