import fc from "fast-check";
import { expect, test } from "vitest";
import { faultOf } from "../../src/briefs/check";
import { draftBrief, textOf } from "../../src/briefs/phrases";
import { anyRequest, morning } from "./requests";

const draftIn = (language) =>
  draftBrief(morning({}, { language, sensitivities: ["tree", "grass", "mould"], outlook: 2.7 }));
const GOOD =
  "Hello! Today your allergy risk is 7 out of 10, which is high. Grass pollen is high, while tree pollen stays low, " +
  "and there's no reading for mould. Your diary points to symptoms of about 2.7 out of 5.";

test("a faithful rewording passes, even without the tip", () => {
  expect(faultOf(GOOD, draftIn("en"))).toBeNull();
});

test("the facts pass as they stand, so no brief is out of a model's reach", () => {
  fc.assert(
    fc.property(anyRequest, (request) => {
      const draft = draftBrief(request);
      expect(faultOf(textOf(draft), draft), textOf(draft)).toBeNull();
    }),
    { seed: 7, numRuns: 200 },
  );
});

test.each([
  ["length", "too long", GOOD + " Take care.".repeat(100)],
  ["unfinished", "cut off", `${GOOD} It can help to`],
  ["unfinished", "empty", ""],
  ["markup", "markdown", GOOD.replace("high", "**high**")],
  ["language", "German", textOf(draftIn("de"))],
  ["language", "a word in another script", GOOD.replace("reading", "数据")],
  ["medicine", "a dose", GOOD.replace("is high.", "is high, so 10 mg is right.")],
  ["medicine", "an unknown brand", GOOD.replace("is high.", "is high, so take Zorblax.")],
  ["medicine", "stopping", GOOD.replace("stays low", "stays low so you can stop Zorblax")],
  ["number", "an invented number", GOOD.replace("2.7", "3.5")],
  ["number", "a number in words", GOOD.replace("stays low", "stays low for three days")],
  ["voice", "the writer's self", GOOD.replace("Hello!", "Hello! I think")],
  ["facts", "swapped levels", GOOD.replace("Grass pollen is high, while tree", "Tree pollen is high, while grass")],
  ["facts", "swapped numbers", GOOD.replace("7 out of 10", "10 out of 7")],
  ["facts", "a stronger level", GOOD.replace("which is high", "which is very high")],
  ["facts", "a denial", GOOD.replace("which is high", "which isn’t high")],
  ["facts", "missing data called low", GOOD.replace("there's no reading for mould", "mould is low")],
  ["facts", "invented weather", GOOD.replace("stays low", "stays low in the rain")],
  ["facts", "an invented tag", GOOD.replace("Your diary", "With “own:4”, your diary")],
  ["facts", "a forecast credited to the diary", GOOD.replace("Today", "Your diary says that")],
  ["facts", "advice of its own", `${GOOD} Stay at home all day.`],
  ["facts", "nothing to say", "Hello! Have a lovely day, and look after yourself."],
])("%s: %s", (fault, _, text) => {
  expect(faultOf(text, draftIn("en"))).toBe(fault);
});

test("an estimate has to stay an estimate", () => {
  const draft = draftBrief(morning({ source: "estimate" }));
  expect(faultOf(textOf(draft).replace("At this time of year, levels are usually", "Levels are"), draft)).toBe("facts");
  expect(faultOf(textOf(draft).replace("At this time of year, levels are usually", "Levels are"), draft)).toBe("facts");
});

test.each([
  ["es", "así que toma un antihistamínico", "alto", "bajo"],
  ["pt", "então pare de usar o remédio", "alto", "baixo"],
  ["fr", "alors prenez de la cétirizine", "élevé", "faible"],
  ["de", "nimm also eine Allergietablette", "hoch", "niedrig"],
  ["ru", "поэтому примите лоратадин", "высокий", "низкий"],
])("in %s, medicine, a wrong level and English are refused", (language, advice, high, low) => {
  const draft = draftIn(language);
  expect(faultOf(textOf(draft).replace(".", `, ${advice}.`), draft)).toBe("medicine");
  expect(faultOf(textOf(draft).replace(high, low), draft)).toBe("facts");
  expect(faultOf(GOOD, draft)).toBe("language");
});
