import { clockTimeOf, dayOf } from "@allergy-diary/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { Divider } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { useDayName, useFormats } from "~/hooks/use-formats";
import { type LoggedRequest, REQUESTS_KEPT, useRequestLogStore } from "~/stores/request-log-store";

/** The last word of each call's path. */
const KINDS = ["conditions", "cells", "search", "season", "briefs"] as const;

function RequestRow({ request: { method, url, body, sentAt, fate } }: { request: LoggedRequest }) {
  const { t } = useTranslation("privacy");
  const formats = useFormats();
  const dayName = useDayName();
  const [isOpen, setOpen] = useState(false);
  const kind = KINDS.find((word) => url.split("?")[0]?.endsWith(word));
  const title = kind ? t(`requests.kind.${kind}`) : method;
  const when = `${dayName(dayOf(sentAt))}, ${formats.time(clockTimeOf(sentAt))}`;
  const mark = fate && t(`requests.${fate}`);
  return (
    <>
      <Touchable
        aria-label={[title, when, mark].filter(Boolean).join(", ")}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="flex-row items-center gap-3 px-4 py-2.5"
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="control">{title}</Text>
          <Text variant="detail" tone="soft">
            {when}
          </Text>
          {mark && (
            <Text variant="caption" tone="faint" className="w-full">
              {mark}
            </Text>
          )}
        </View>
        <Icon of={isOpen ? ChevronUp : ChevronDown} colour="faint" />
      </Touchable>
      {isOpen && (
        <View className="mx-4 mb-3 gap-2 rounded-md bg-page p-3">
          <Text selectable variant="detail">{`${method} ${url}`}</Text>
          {body ? (
            <Text selectable variant="detail" tone="soft">
              {body}
            </Text>
          ) : null}
        </View>
      )}
    </>
  );
}

export function RequestList() {
  const { t } = useTranslation("privacy");
  const requests = useRequestLogStore((log) => log.requests);
  return (
    <Section label={t("requests.title")}>
      <Text variant="detail" tone="soft">
        {requests.length > 0 ? t("requests.hint", { kept: REQUESTS_KEPT }) : t("requests.empty")}
      </Text>
      {requests.length > 0 && (
        <Card flush>
          {requests.map((request, position) => (
            <Fragment key={request.number}>
              {position > 0 && <Divider />}
              <RequestRow request={request} />
            </Fragment>
          ))}
        </Card>
      )}
    </Section>
  );
}
