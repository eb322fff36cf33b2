import * as wording from "@allergy-diary/locales/report";

export const loadWording = async () => wording;
