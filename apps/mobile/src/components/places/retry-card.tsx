import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { Text } from "~/components/ui/text";

/** Without `onRetry`, for what loads by itself once the phone is online. */
export function RetryCard({ message, onRetry }: { message: string; onRetry?: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="alert" tone="soft">
        {message}
      </Text>
      {onRetry && <Button look="secondary" label={t("actions.tryAgain")} onPress={onRetry} />}
    </Card>
  );
}
