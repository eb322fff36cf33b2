import { sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { savedPlaces } from "./places.js";

const diary = { ...simulateDiary({ days: 120, seed: 4 }), places: savedPlaces("lisbon", "sydney", "berlin") };

/** Four months with findings and three saved places. */
export const fullDiary = (language) => ({ ...diary, profile: { ...diary.profile, language } });

export const emptyDiary = (language) => ({
  profile: sampleProfile({ language, homeLat: null, homeLon: null, sensitivities: [] }),
});
