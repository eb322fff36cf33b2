import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack } from "~/lib/navigation";
import { useTextScale } from "~/lib/text-scale";
import { Body, type BodyProps } from "./body";
import { IconButton } from "./button";
import { OfflineNotice } from "./offline-notice";
import { Heading } from "./text";

interface ScreenProps extends BodyProps {
  title: string;
  /** Null on a screen that has nothing behind it. */
  onBack?: (() => void) | null;
  /** Stands at the end of the title's line. */
  action?: ReactNode;
}

export function Screen({ title, onBack = goBack, action, ...body }: ScreenProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  // At the largest sizes a full-size title would take a quarter of a small screen.
  const isTextLarge = useTextScale() > 1.5;
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: top }}>
      <OfflineNotice />
      <View className="min-h-14 flex-row items-center gap-1 px-2.5 py-1">
        {onBack ? (
          <IconButton icon={ArrowLeft} label={t("actions.back")} onPress={onBack} />
        ) : (
          <View className="w-1.5" />
        )}
        <Heading level={1} variant={isTextLarge ? "strong" : "heading"} className="flex-1">
          {title}
        </Heading>
        {action}
      </View>
      <Body surface="page" {...body} />
    </View>
  );
}
