import type { LucideIcon } from "lucide-react-native";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import { IS_ENCRYPTED } from "~/lib/device-storage";

export function Statement({ icon, title, body }: { icon: LucideIcon; title: string; body: string }) {
  return (
    <View accessible className="flex-row gap-3 px-4 py-3">
      <View className="pt-0.5">
        <Icon of={icon} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        <Text variant="detail" tone="soft">
          {body}
        </Text>
      </View>
    </View>
  );
}

export function EncryptionStatement() {
  const { t } = useTranslation("privacy");
  const key = IS_ENCRYPTED ? "encrypted" : "browser";
  return <Statement icon={IS_ENCRYPTED ? Lock : LockOpen} title={t(`stored.${key}Title`)} body={t(`stored.${key}`)} />;
}
