import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/de.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/es.js";
import "@formatjs/intl-pluralrules/locale-data/fr.js";
import "@formatjs/intl-pluralrules/locale-data/pt.js";
import "@formatjs/intl-pluralrules/locale-data/ru.js";
import { getRandomValues } from "expo-crypto";

// Hermes has neither Intl.PluralRules nor crypto, which ids and encryption need.
if (!("crypto" in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });
