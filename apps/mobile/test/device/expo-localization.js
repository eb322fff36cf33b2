import { phone, phoneState } from "../support/phone";

phoneState(() => ({
  locale: { languageCode: "en", regionCode: "GB", decimalSeparator: ".", measurementSystem: "uk" },
  uses24hourClock: true,
}));

export const getLocales = () => [
  { ...phone.locale, languageTag: `${phone.locale.languageCode}-${phone.locale.regionCode}` },
];
export const getCalendars = () => [{ uses24hourClock: phone.uses24hourClock }];
