import { useTranslation } from "react-i18next";
import { SwitchRow } from "~/components/ui/row";

export function BriefsSwitch({ value, onChange }: { value: boolean; onChange: (value: boolean) => void }) {
  const { t } = useTranslation("privacy");
  return (
    <SwitchRow
      title={t("briefs.title")}
      detail={t(value ? "briefs.on" : "briefs.off")}
      value={value}
      onChange={onChange}
    />
  );
}
