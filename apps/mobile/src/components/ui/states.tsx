import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { palette } from "~/styles/tokens";
import { Button } from "./button";
import { Icon } from "./icon";
import { Heading, Text } from "./text";

interface EmptyViewProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function EmptyView({ icon, title, body, action, children }: EmptyViewProps) {
  return (
    <View className="grow items-center justify-center gap-2 py-8">
      <Icon of={icon} size={40} colour="faint" />
      <Heading variant="heading" className="mt-2 max-w-full text-center">
        {title}
      </Heading>
      {body ? (
        <Text tone="soft" className="max-w-full text-center">
          {body}
        </Text>
      ) : null}
      <View className="mt-3 max-w-full gap-2">
        {action && <Button writes={false} {...action} />}
        {children}
      </View>
    </View>
  );
}

export function LoadingView() {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center py-8">
      <ActivityIndicator aria-label={t("loading")} color={palette.soft} />
    </View>
  );
}

interface Read {
  isError: boolean;
  refetch: () => unknown;
}

/** What stands in for reads that have no data yet: a spinner, or the failure with a retry. */
export function PendingView({ reads }: { reads: Read[] }) {
  const { t } = useTranslation();
  if (!reads.some((read) => read.isError)) return <LoadingView />;
  const retry = { label: t("actions.tryAgain"), onPress: () => reads.forEach((read) => read.refetch()) };
  return <EmptyView icon={CircleAlert} title={t("readFailed.title")} body={t("readFailed.body")} action={retry} />;
}
