import { expect, test } from "vitest";
import { sampleEntry } from "../../../tools/src/simulation";
import { DETAIL_FIELDS, hasOnlySeverity, NO_DETAILS, stampAfter, summariseDays } from "../src";

const dayWith = (...details) =>
  summariseDays(details.map((fields, hour) => sampleEntry(`2026-06-01T1${hour}:00:00+02:00`, 2, fields)))[0];

test.each([
  ["one tap", [{}], { medication: null, medicineIds: [], impact: null, tagIds: [] }],
  ["a note", [{ note: "took two cetirizine" }], { medication: null, impact: null }],
  ["a no, then one tap", [{ medication: false, impact: [] }, {}], { medication: false, impact: [] }],
  [
    "a yes, then a no",
    [
      { medication: true, medicines: ["m"], impact: ["sleep"] },
      { medication: false, impact: [] },
    ],
    { medication: true, medicineIds: ["m"], impact: ["sleep"] },
  ],
  ["a named medicine alone", [{ medicines: ["m"] }], { medication: true }],
])("a day of %s says only what was recorded", (_, entries, expected) => {
  expect(dayWith(...entries)).toMatchObject(expected);
});

test.each([
  ["a tick is no answer", [{ triggerTags: ["cat"] }], {}],
  ["a no stays", [{ tagAnswers: { cat: false } }, {}], { cat: false }],
  ["a later tick turns a no into a yes", [{ tagAnswers: { cat: false } }, { triggerTags: ["cat"] }], { cat: true }],
  ["a yes outlasts a later no", [{ tagAnswers: { cat: true } }, { tagAnswers: { cat: false } }], { cat: true }],
])("for a tested tag, %s", (_, entries, answers) => {
  expect(dayWith(...entries).tagAnswers).toEqual(answers);
});

test("each detail, even a no, makes an entry more than a severity", () => {
  const noes = {
    symptoms: { cough: 0 },
    triggerTags: ["cat"],
    tagAnswers: { cat: false },
    medication: false,
    medicines: ["m"],
    impact: [],
    ill: false,
    note: "Fine",
  };
  expect(hasOnlySeverity(NO_DETAILS)).toBe(true);
  expect(Object.keys(noes)).toEqual(DETAIL_FIELDS);
  expect(DETAIL_FIELDS.filter((field) => hasOnlySeverity({ ...NO_DETAILS, [field]: noes[field] }))).toEqual([]);
});

test("a change follows one made under a clock that ran ahead", () => {
  const [now, ahead] = [new Date("2026-07-01T12:00:00Z"), "2027-07-01T12:00:00Z"];
  expect(Date.parse(stampAfter(ahead, now))).toBe(Date.parse(ahead) + 1);
  expect(Date.parse(stampAfter("2026-06-01T12:00:00Z", now))).toBe(+now);
});
