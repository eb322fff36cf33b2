import { type Language, LANGUAGES } from "@allergy-diary/domain";
import { appResources, LANGUAGE_NAMES } from "@allergy-diary/locales";
import { policyTexts } from "@allergy-diary/locales/policy";

const STYLE = `
  body { max-width: 40rem; margin: auto; padding: 20px; background: #0a0a0a; color: #a3a3a3;
         font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  h1, h2, a { color: #f5f5f5 }
  h1 { font-size: 1.5rem; line-height: 1.25 }
  h2 { font-size: 1.0625rem; margin: 2rem 0 0.5rem }
  a { display: inline-block; padding: 10px 16px 10px 0 }`;

const escaped = (text: string) => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);
const element = (name: string, text: string) => `<${name}>${escaped(text)}</${name}>`;

const section = ({ title, body }: { title: string; body: string }) =>
  [element("h2", title), ...body.split("\n").map((line) => element("p", line))].join("\n");

const linkTo = (language: Language) =>
  `<a href="?language=${language}" lang="${language}">${LANGUAGE_NAMES[language]}</a>`;

export function policyPage(language: Language, publisher: string | undefined) {
  const { title, lead, contact, ...topics } = policyTexts[language];
  const { appName } = appResources[language].common;
  const sections = [...Object.values(topics), ...(publisher ? [{ title: contact, body: publisher }] : [])];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${element("title", `${title} · ${appName}`)}
<style>${STYLE}</style>
<main>
${[element("p", appName), element("h1", title), element("p", lead), ...sections.map(section)].join("\n")}
</main>
<nav>${LANGUAGES.filter((other) => other !== language)
    .map(linkTo)
    .join(" ")}</nav>
</html>
`;
}
