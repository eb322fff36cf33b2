import Tags from "lucide-react-native/icons/tags";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/ui/card";
import { Divider, Row } from "~/components/ui/row";
import { Screen } from "~/components/ui/screen";
import { EmptyView, PendingView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { useTags } from "~/hooks/use-tags";
import { openRecord } from "~/lib/navigation";

function TagList() {
  const { t } = useTranslation("settings");
  const { query, byId } = useTags();
  const tags = [...byId.values()].filter(({ removed }) => !removed);
  if (!query.data) return <PendingView reads={[query]} />;
  if (tags.length === 0) return <EmptyView icon={Tags} title={t("tags.none")} body={t("tags.help")} />;
  return (
    <>
      <Text tone="soft">{t("tags.help")}</Text>
      <Card flush>
        {tags.map(({ id, name }, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <Row title={name} onPress={() => openRecord("/tag", id)} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

export function TagsScreen() {
  const { t } = useTranslation("settings");
  return (
    <Screen title={t("tags.title")}>
      <TagList />
    </Screen>
  );
}
