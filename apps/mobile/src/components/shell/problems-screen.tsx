import { clockTimeOf, dayOf, isOneOf } from "@allergy-diary/domain";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { Divider } from "~/components/ui/row";
import { Screen } from "~/components/ui/screen";
import { EmptyView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { useDayName, useFormats } from "~/hooks/use-formats";
import { withoutFrames } from "~/lib/describe-error";
import { type Failure, readFailures } from "~/lib/failure-log";
import { CopyFailures } from "./copy-failures";

// prettier-ignore
const NAMED = [
  "opening", "screen", "reminder", "conditions", "analysis", "morningBrief", "weeklyBrief", "notifications",
] as const;

function FailureRow({ where, what, lastAt, times }: Failure) {
  const { t } = useTranslation("device");
  const formats = useFormats();
  const dayName = useDayName();
  return (
    <View className="gap-0.5 px-4 py-3">
      <Text variant="strong">{t(`problems.where.${isOneOf(NAMED, where) ? where : "other"}`)}</Text>
      <Text variant="detail" tone="soft">
        {`${dayName(dayOf(lastAt))}, ${formats.time(clockTimeOf(lastAt))}${times > 1 ? ` · ${times}×` : ""}`}
      </Text>
      <Text selectable variant="caption" tone="faint">
        {withoutFrames(what)}
      </Text>
    </View>
  );
}

export function ProblemsScreen() {
  const { t } = useTranslation("device");
  const [failures] = useState(readFailures);
  if (failures.length === 0) {
    return (
      <Screen title={t("problems.title")}>
        <EmptyView icon={CircleCheck} title={t("problems.emptyTitle")} body={t("problems.empty")} />
      </Screen>
    );
  }
  return (
    <Screen title={t("problems.title")} footer={<CopyFailures />}>
      <Text tone="soft">{t("problems.intro")}</Text>
      <Card flush>
        {failures.map((failure, position) => (
          <Fragment key={failure.where + failure.what}>
            {position > 0 && <Divider />}
            <FailureRow {...failure} />
          </Fragment>
        ))}
      </Card>
    </Screen>
  );
}
