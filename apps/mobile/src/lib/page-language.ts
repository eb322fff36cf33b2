/** Phones have no page whose language a screen reader would ask for. */
export const declareLanguage: (language: string, title: string) => void = () => undefined;
