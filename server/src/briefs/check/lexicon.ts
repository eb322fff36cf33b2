import type { Language } from "@allergy-diary/domain";

/** Patterns that match from the start of a word, in lower case. `$` stands for the word's end. */
export type Patterns = Record<Language, string>;

const row = (en: string, es: string, pt: string, fr: string, de: string, ru: string) => ({ en, es, pt, fr, de, ru });

/** The words that carry a brief's meaning. A model may reword anything else. */
// prettier-ignore
export const MEANINGS: Record<string, Patterns> = {
  tree: row("trees?$|birch", "árbol|abedul", "árvore|bétula", "arbre|bouleau", "baum|bäum|birke", "дерев|древесн|бер[её]з"),
  grass: row("grass", "gramínea|césped", "gram[aí]", "graminée", "gr[aä]s", "злак"),
  weed: row("(?:rag)?weed", "maleza|ambrosía", "ervas?$|ambrósia", "herbacée|ambroisie", "kräuter|ambrosia", "сорн|амбрози"),
  mould: row("mou?ld", "moho", "mofo|bolor", "moisissure", "schimmel", "плесен"),
  dustMite: row("mites?$", "ácaro", "ácaro", "acarien", "\\p{L}*milbe", "клещ"),

  very: row("very$|extremely|particularly|especially", "muy$|extremadamente|particularmente", "muito$|extremamente|particularmente", "très$|extrêmement|particulièrement", "sehr$|extrem|besonders", "очень$|крайне|особенно"),
  low: row("low", "baj[oa]s?$", "baix", "faible|bas(?:se)?s?$", "niedrig|gering", "низк|невысок"),
  moderate: row("moderate|medium", "moderad", "moderad", "modéré", "mäßig|moderat|mittler", "умеренн"),
  high: row("high|severe", "alt[oa]s?$|elevad|grave", "alt[oa]s?$|elevad|grave", "élevé|fort(?:e|s|es)?$|grave", "hoch|hohe|schwere", "высок|тяж[её]л"),
  worse: row("worse|harder", "peor|empeor", "pior", "moins bien|pire|aggrav|plus mal", "(?:ver)?schlechter|schlimmer", "хуже|ухудш"),
  better: row("better|improv|best$|mild|easi", "mejor|leve", "melhor|leve", "mieux|amélior|meilleur|léger", "(?:ver)?besser|leicht", "лучше|улучш|легче|слаб"),
  same: row("same|similar", "parecid|similar|igual", "parecid|semelhan|igual", "comparable|similaire|semblable", "ähnlich|vergleichbar", "так же|похож|аналогич"),
  not: row("no$|not$|never|nothing|without|cannot|\\p{L}+n[’']t$", "no$|sin$|nunca|ningun", "não$|sem$|nunca|nenhum", "pas$|sans$|aucun|rien$|jamais", "kein|nicht|ohne$|nie$", "не$|нет$|без$|отсутств"),

  estimate: row("estimat", "estim", "estim", "estim", "geschätzt|schätz", "оценк"),
  // No fact calls a value measured.
  measured: row("measured", "medid[oa]s?$", "medid[oa]s?$", "mesuré", "gemessen", "измерен"),
  season: row("time of (?:the )?year|season", "época|temporada", "época|estação|temporada", "saison|période de l[’']année", "jahreszeit|saison", "врем\\p{L}+ года|сезон"),
  chance: row("chance|coinciden", "casualidad|coincidencia|azar", "coincidência|acaso", "hasard|coïncidence", "zuf[aä]ll", "случайн|совпаден"),

  air: row("air quality", "calidad del aire|aire algo", "qualidade do ar|ar um pouco", "qualité de l[’']air", "luftqualität", "качеств"),
  poor: row("poor|bad$|unhealthy", "mala$|deficiente", "ruim|má$", "mauvais", "stark belastet|schlechte?$", "плох"),
  rain: row("rain", "lluvi|llov", "chuv|chov", "pluie|pluvi|pleuv", "regen|regn", "дожд"),
  wind: row("wind(?!ow)", "viento|ventos", "vent", "vents?$|venteu", "wind", "вет[ер]"),
  hot: row("hot$|heat|warm|sun(?!day)", "calor|caluros|sol$|solead", "calor|quente|sol$|ensolarad", "chaud|chaleur|soleil|ensoleill", "heiß|hitze|warm|sonn(?!tag)", "жар|т[её]пл|солн"),
  cold: row("cold|cool", "frí[oa]", "fri[oa]", "froid", "kalt|kälte", "холод"),
  humid: row("humid|damp", "húmed|humedad", "úmid|umidade", "humid", "(?:luft)?feucht", "влажн"),
  dry: row("dry", "sec[oa]s?$", "sec[oa]s?$", "sec$|sèche", "trocken", "сух"),
  window: row("window", "ventana", "janela", "fenêtre", "fenster", "окн|окон"),
  shut: row("shut|clos", "cerr|cierr", "fech", "ferm", "geschlossen|schließ", "закры"),
  bed: row("bed", "cama", "cama", "lit$", "bett", "постел"),
  compost: row("compost", "compost", "compost", "compost", "kompost", "компост"),
  // No fact names a symptom or an illness.
  ailment: row("sneez|itch|cough|wheez|asthma|nose|eyes", "estornud|picor|tos$|asma|nariz|ojos", "espirr|coceira|tosse|asma|nariz|olhos", "éternu|démang|toux|asthme|nez$|yeux", "nies|juck|husten|asthma|nase|augen", "чих|зуд|каш[ел]|астм|нос$|глаз"),

  yesterday: row("yesterday", "ayer", "ontem", "hier$", "gestern", "вчера"),
  tomorrow: row("tomorrow", "mañana", "amanhã", "demain", "morgen$", "завтра"),
  monday: row("monday", "lunes", "segunda", "lundi", "montag", "понедельник"),
  tuesday: row("tuesday", "martes", "terça", "mardi", "dienstag", "вторник"),
  wednesday: row("wednesday", "miércoles", "quarta", "mercredi", "mittwoch", "сред[ауы]$"),
  thursday: row("thursday", "jueves", "quinta", "jeudi", "donnerstag", "четверг"),
  friday: row("friday", "viernes", "sexta", "vendredi", "freitag", "пятниц"),
  saturday: row("saturday", "sábado", "sábado", "samedi", "samstag", "суббот"),
  sunday: row("sunday", "domingo", "domingo", "dimanche", "sonntag", "воскресен"),
};

export const DIARY = row("diary", "diario", "diário", "journal", "tagebuch", "дневник");

/** The facts give every number in digits. "One" is left out, since it is also an article. */
export const NUMBER_WORDS = row(
  "(?:zero|two|three|four|five|six|seven|eight|nine|ten|twice|half|dozen|hundred|percent)$",
  "(?:cero|dos|tres|cuatro|cinco|seis|siete|ocho|nueve|diez|doble|mitad|cien|ciento)$",
  "(?:zero|dois|duas|três|quatro|cinco|seis|sete|oito|nove|dez|dobro|metade|cem|cento)$",
  "(?:zéro|deux|trois|quatre|cinq|six|sept|huit|neuf|dix|double|moitié|cent)$",
  "(?:null|zwei|drei|vier|fünf|sechs|sieben|acht|neun|zehn|doppelt|hälfte|hundert|prozent)(?:mal)?$",
  "(?:н[оу]л[ья]|дв[ае]|двух|три|тр[её]х|четыр\\p{L}+|пят[ьи]|шест[ьи]|сем[ьи]|вос[еь]м[ьи]|девят[ьи]|десят[ьи]|вдвое)$|процент",
);

const DRUGS =
  "(?:mg|mcg|ml|мг|мл)$|anti-?hist|spray|inhal|(?:c|k)orti|st[eé]ro[iï]d|\\p{L}*(?:[ct]irizin|[ct]irizina|atadin|fenadin|astin|asone?$|lukast|salbutamol)|epi-?pen|adr[eé]nalin";

/** Any word of medicine, and of taking or stopping something, since no list holds every brand. */
export const MEDICINE = row(
  `${DRUGS}|medic|meds$|drug|dos(?:e|age|ing)|pill|tablet|capsule|drops$|puff|remed|treat|prescri|decongest|tak(?:e|ing)$(?! an? shower)|stop|skip|us(?:e|ing)$`,
  `${DRUGS}|medic|fármac|dosis|pastilla|píldora|comprimido|cápsula|gotas|remedio|tratamiento|aerosol|tom[ae](?!r? una ducha)|dej(?:a|e|ar) de|suspend|us(?:a|e|ar)$`,
  `${DRUGS}|medic|remédio|dos(?:e|agem)|pílula|comprimido|cápsula|gotas|colírio|antialérgic|inala|bombinha|tratamento|tom[ae](?!r? (?:um )?banho)|par(?:e|ar) de|suspend|us(?:e|ar)$`,
  `${DRUGS}|médic|dos(?:e|age)|pilule|comprimé|cachet|gélule|gouttes|collyre|remède|traitement|pren(?!(?:dre|ez) une douche)|arrêt|utilis`,
  `${DRUGS}|\\p{L}*(?:medikament|tablette|spray|tropfen)|medizin|arznei|dosi|pille|kapsel|behandl|nimm|(?:ein)?nehm|einnahme|ab(?:zu)?setz|verwend|benutz`,
  `${DRUGS}|лекарств|препарат|медикамент|антигистамин|доз[аиуые]|таблет|капсул|капл|спре[йя]|ингаля|лечени|\\p{L}*(?:тиризин|атадин|астин)|при(?:ми|ня|нима|[её]м)(?!\\p{L}* душ)|выпей|прекра|отмен|использ`,
);

/** The writer speaking of itself, or another form of address than the app's. */
export const WRONG_VOICE = row(
  "(?:i|my|we|our)$",
  "(?:yo|recomiendo|usted|nuestr[oa]s?)$",
  "(?:eu|recomendo|tu|noss[oa]s?)$",
  "(?:je|j|tu|ton|ta|tes|toi|nous|notre)$",
  "(?:ich|mich|wir|ihre?[mnrs]?|ihnen|unser\\p{L}*)$",
  "(?:я|рекомендую|мы|ты|теб[яе]|тво\\p{L}+|наш\\p{L}*)$",
);
