export const getLocales = () => [{ languageTag: "en-GB", languageCode: "en", regionCode: "GB", decimalSeparator: "." }];
