import type { Season } from "@allergy-diary/domain/analysis";
import { router } from "expo-router";

export const openReportOf = ({ from }: Season) => router.navigate({ pathname: "/export", params: { season: from } });
