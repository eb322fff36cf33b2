import { type Entry, nextRating, type Rating, type Symptom } from "@allergy-diary/domain";
import clsx from "clsx";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { useTextScale } from "~/lib/text-scale";
import { Tile } from "./tile";

type Ratings = Entry["symptoms"];

const TILE_WIDTH = 118;

interface SymptomGridProps {
  symptoms: readonly Symptom[];
  ratings: Ratings;
  onChange: (ratings: Ratings) => void;
}

export function SymptomGrid({ symptoms, ratings, onChange }: SymptomGridProps) {
  const { t } = useTranslation(["log", "common"]);
  const columns = Math.min(3, Math.max(1, Math.floor(useWindowDimensions().width / useTextScale() / TILE_WIDTH)));
  const cell = { width: `${100 / columns}%` } as const;
  const hint = t("symptoms.hint");

  // Switching "the rest" off takes back only the zeros that it set, never one set by hand or stored earlier.
  const [zeroed, setZeroed] = useState<Symptom[]>([]);
  const unrated = symptoms.filter((symptom) => ratings[symptom] === undefined);
  const restAreZero = unrated.length === 0 && zeroed.length > 0;

  function rate(some: Symptom[], rating: Rating | undefined) {
    const changed = { ...ratings, ...Object.fromEntries(some.map((symptom) => [symptom, rating])) };
    onChange(Object.fromEntries(Object.entries(changed).filter(([, value]) => value !== undefined)));
  }
  function rateByHand(symptom: Symptom, rating: Rating | undefined) {
    setZeroed(zeroed.filter((other) => other !== symptom));
    rate([symptom], rating);
  }
  function toggleRest() {
    setZeroed(restAreZero ? [] : [...zeroed, ...unrated]);
    if (restAreZero) rate(zeroed, undefined);
    else rate(unrated, 0);
  }

  function tile(symptom: Symptom) {
    const [name, rating] = [t(`common:symptom.${symptom}`), ratings[symptom]];
    const isRated = rating !== undefined;
    return (
      <View key={symptom} className="p-0.5" style={cell}>
        <Tile
          name={name}
          selected={isRated}
          aria-label={
            isRated
              ? t("symptoms.rated", { name, rating, word: t(`common:rating.${rating}`) })
              : t("symptoms.unrated", { name })
          }
          accessibilityHint={hint}
          onPress={() => rateByHand(symptom, nextRating(rating))}
          onLongPress={() => rateByHand(symptom, rating === 0 && !zeroed.includes(symptom) ? undefined : 0)}
        >
          <View className="min-h-4 flex-row items-center gap-1">
            {[1, 2, 3].map((step) => (
              <View
                key={step}
                className={clsx("h-1 w-3.5 rounded-full", step <= (rating ?? 0) ? "bg-chalk" : "bg-chalk/20")}
              />
            ))}
            {isRated && <Text variant="caption">{rating}</Text>}
          </View>
        </Tile>
      </View>
    );
  }

  return (
    <Section dense label={t("symptoms.label")} aside={hint}>
      <View className="-mx-0.5 flex-row flex-wrap">
        {symptoms.map(tile)}
        <View className="grow p-0.5" style={cell}>
          <Tile
            name={t("symptoms.restZero")}
            selected={restAreZero}
            accessibilityHint={t("symptoms.zeroOrBlank")}
            disabled={unrated.length === 0 && !restAreZero}
            onPress={toggleRest}
          >
            <Text variant="caption" tone={restAreZero ? "soft" : "faint"} className="text-center">
              {t("symptoms.zeroOrBlank")}
            </Text>
          </Tile>
        </View>
      </View>
    </Section>
  );
}
