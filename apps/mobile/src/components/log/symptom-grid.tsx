import { type Entry, nextRating, type Rating, type Symptom, CORE_SYMPTOMS } from "@allergy-diary/domain";
import clsx from "clsx";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { selectableBox } from "~/components/ui/chip";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { useTextScale } from "~/lib/text-scale";

type Ratings = Entry["symptoms"];

const TILE = "min-h-12 items-center justify-center gap-1 rounded-md border px-1 py-1";
const TILE_WIDTH = 118;

function SymptomTile({
  symptom,
  rating,
  onRate,
}: {
  symptom: Symptom;
  rating?: Rating;
  onRate: (rating?: Rating) => void;
}) {
  const { t } = useTranslation(["common", "log"]);
  const name = t(`symptom.${symptom}`);
  const isRated = rating !== undefined;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isRated}
      aria-label={
        isRated
          ? t("log:symptoms.rated", { name, rating, word: t(`rating.${rating}`) })
          : t("log:symptoms.unrated", { name })
      }
      accessibilityHint={t("log:symptoms.hint")}
      onPress={() => onRate(nextRating(rating))}
      onLongPress={() => onRate(0)}
      className={clsx(TILE, selectableBox(isRated))}
    >
      <Text variant="caption" tone={isRated ? "chalk" : "soft"} className="text-center">
        {name}
      </Text>
      <View className="min-h-4 flex-row items-center gap-1">
        {[1, 2, 3].map((step) => (
          <View
            key={step}
            className={clsx("h-1 w-3.5 rounded-full", step <= (rating ?? 0) ? "bg-chalk" : "bg-chalk/20")}
          />
        ))}
        {isRated && <Text variant="caption">{rating}</Text>}
      </View>
    </Touchable>
  );
}

export function SymptomGrid({ ratings, onChange }: { ratings: Ratings; onChange: (ratings: Ratings) => void }) {
  const { t } = useTranslation("log");
  const columns = Math.min(3, Math.max(1, Math.floor(useWindowDimensions().width / useTextScale() / TILE_WIDTH)));
  const cell = { width: `${100 / columns}%` } as const;

  const rateEach = (ratingOf: (symptom: Symptom) => Rating | undefined) =>
    onChange(
      Object.fromEntries(
        CORE_SYMPTOMS.map((symptom) => [symptom, ratingOf(symptom)]).filter(([, rating]) => rating !== undefined),
      ),
    );
  const restAreZero = CORE_SYMPTOMS.every((symptom) => symptom in ratings) && Object.values(ratings).includes(0);

  return (
    <Section
      label={t("symptoms.label")}
      aside={
        <Text variant="caption" tone="faint" className="shrink">
          {t("symptoms.hint")}
        </Text>
      }
    >
      <View className="-m-0.5 flex-row flex-wrap">
        {CORE_SYMPTOMS.map((symptom) => (
          <View key={symptom} className="p-0.5" style={cell}>
            <SymptomTile
              symptom={symptom}
              rating={ratings[symptom]}
              onRate={(rating) => rateEach((other) => (other === symptom ? rating : ratings[other]))}
            />
          </View>
        ))}
        <View className="grow p-0.5" style={cell}>
          <Touchable
            role="checkbox"
            aria-checked={restAreZero}
            aria-label={t("symptoms.restZero")}
            onPress={() => rateEach((symptom) => ratings[symptom] || (restAreZero ? undefined : 0))}
            className={clsx(TILE, restAreZero ? selectableBox(true) : "border-line bg-card")}
          >
            <Text variant="caption" tone={restAreZero ? "chalk" : "soft"} className="text-center">
              {t("symptoms.restZero")}
            </Text>
          </Touchable>
        </View>
      </View>
    </Section>
  );
}
