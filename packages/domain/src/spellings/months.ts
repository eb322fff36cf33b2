import { wordsOf } from "./names";

// Written out, since Hermes' Intl differs from phone to phone. Russian has one form beside a day, and another alone.
const MONTHS = [
  "january enero janeiro janvier januar jänner январь января",
  "february febrero fevereiro février februar февраль февраля",
  "march marzo março mars märz maerz mrz март марта",
  "april abril avril апрель апреля",
  "may mayo maio mai май мая",
  "june junio junho juin juni июнь июня",
  "july julio julho juillet juli июль июля",
  "august agosto août август августа",
  "september septiembre setembro septembre сентябрь сентября",
  "october octubre outubro octobre oktober октябрь октября",
  "november noviembre novembro novembre ноябрь ноября",
  "december diciembre dezembro décembre dezember декабрь декабря",
].map(wordsOf);

/** From a number, a name in one of the app's languages, or its first three letters or more. NaN for anything else. */
export function monthNumber(word: string) {
  if (/^\d+$/.test(word)) return Number(word);
  const [month = NaN, other] = MONTHS.flatMap((names, at) =>
    names.some((name) => name.startsWith(word)) ? at + 1 : [],
  );
  return word.length >= 3 && !other ? month : NaN;
}
