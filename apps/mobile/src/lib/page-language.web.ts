export function declareLanguage(language: string, title: string) {
  document.documentElement.lang = language;
  document.title = title;
}
