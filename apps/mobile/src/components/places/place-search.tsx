import { placeSearchQuery } from "@allergy-diary/data/places";
import { type Place, whereIs } from "@allergy-diary/domain/places";
import { useQuery } from "@tanstack/react-query";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { NoAnswerYet } from "~/components/forecast/no-answer-yet";
import { Card } from "~/components/ui/card";
import { Field } from "~/components/ui/field";
import { Divider, Row } from "~/components/ui/row";
import { LoadingView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { useAfterPause } from "~/hooks/use-after-pause";
import { useLanguage } from "~/hooks/use-formats";
import { api } from "~/session/api";

export function SearchField({ text, onChange }: { text: string; onChange: (text: string) => void }) {
  const { t } = useTranslation("places");
  return (
    <Field
      hideLabel
      label={t("search.label")}
      placeholder={t("search.label")}
      value={text}
      onChangeText={onChange}
      maxLength={100}
      autoCorrect={false}
      autoComplete="off"
      clearButtonMode="while-editing"
      enterKeyHint="search"
    />
  );
}

/** The towns that match `text`, asked for whenever typing pauses. Those of an earlier text are never shown. */
export function SearchResults({ text, onChoose }: { text: string; onChoose: (place: Place) => void }) {
  const { t } = useTranslation("places");
  const hasPaused = useAfterPause(text) === text;
  const search = useQuery({ ...placeSearchQuery(api, text, useLanguage()), enabled: hasPaused });

  if (search.isError) {
    return (
      <Card>
        <NoAnswerYet queries={[search]} failed={t("search.failed")} offline={t("search.offline")} />
      </Card>
    );
  }
  if (!search.data) return <LoadingView />;
  if (search.data.length === 0) {
    return (
      <Text role="status" tone="soft">
        {t("search.none")}
      </Text>
    );
  }
  return (
    <Card flush role="group" aria-label={t("search.results")}>
      {search.data.map((place, at) => (
        <Fragment key={place.providerId}>
          {at > 0 && <Divider />}
          <Row
            title={place.name}
            detail={whereIs(place)}
            onPress={() => {
              Keyboard.dismiss();
              onChoose(place);
            }}
          />
        </Fragment>
      ))}
    </Card>
  );
}
