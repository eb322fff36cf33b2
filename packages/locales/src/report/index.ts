import { createInstance } from "i18next";
import de from "../de/report.json";
import en from "../en/report.json";
import es from "../es/report.json";
import fr from "../fr/report.json";
import pt from "../pt/report.json";
import ru from "../ru/report.json";
import { formatsFor, measuresFor } from "../formats";
import { appResources } from "../index";

const reports = { en, es, pt, fr, de, ru };

/** The report's words in any of the six languages, whatever the app's. `locale` sets how dates and numbers look. */
export function reportWording(
  language: keyof typeof reports,
  locale: string = language === "en" ? "en-GB" : language,
  units: Parameters<typeof measuresFor>[1] = "metric",
) {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { ...appResources[language], report: reports[language] } },
    defaultNS: "report",
    initAsync: false,
    // Each format escapes text in its own way.
    interpolation: { escapeValue: false },
  });
  const translate = translator.t as (key: string, values?: object) => string;

  // A long diary asks for the same few words thousands of times.
  const known = new Map<string, string>();
  function t(key: string, values?: Record<string, string | number>) {
    const asked = values ? key + JSON.stringify(values) : key;
    const text = known.get(asked) ?? translate(key, { count: values?.count, replace: values });
    known.set(asked, text);
    return text;
  }
  return { language, t, ...formatsFor(locale), ...measuresFor(locale, units) };
}
