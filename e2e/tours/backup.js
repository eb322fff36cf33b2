import { writeBackup } from "@allergy-diary/domain/backup";
import { simulateDiary } from "@allergy-diary/tools/simulation";
import { randomBytes } from "node:crypto";
import { openAsPhone } from "../support/phone-modules.js";
import { fullDiary } from "../support/tour-diary.js";

const backup = simulateDiary({ days: 60, seed: 9, habits: "real" });
const [first, second, ...others] = backup.entries;
const damaged = { ...backup, entries: [{ ...first, severity: 9 }, { ...second, loggedAt: "" }, ...others] };
const PASSPHRASE = "birch pollen meadow";
const locked = await writeBackup(backup, { passphrase: PASSPHRASE, randomBytes, cost: 1024 });

const later = { updatedAt: "2026-06-30T12:00:00+02:00" };
const [tag, ...tags] = backup.tags;
const [medicine, ...medicines] = backup.medicines;
const edited = {
  ...backup,
  profile: { ...backup.profile, leftOutTags: [tag.id] },
  tags: [{ ...tag, label: "Tom", ...later }, ...tags, { id: "hay", label: "Hay", isDefault: false }],
  medicines: [{ ...medicine, courses: [{ from: "2026-03-01", until: null }], ...later }, ...medicines],
};
const foreign = simulateDiary({ days: 60, seed: 10 });

const shown =
  (key) =>
  ({ page, words }) =>
    page.getByText(words[key], { exact: true }).last().waitFor();

async function typePassphrase({ page }) {
  await page.locator("input[type=password]").first().waitFor();
  for (const field of await page.locator("input[type=password]").all()) await field.fill(PASSPHRASE);
}

const onPhone = (path, phone) => (fixtures) => openAsPhone(fixtures, path, phone);

const replace = ({ page, words }) => page.getByRole("radio", { name: words["backup.mode.replace"] }).click();

const toggle =
  (key) =>
  ({ page, words }) =>
    page.getByRole("switch", { name: words[key] }).click();

const choose = (content, shows) =>
  async function (fixtures) {
    const { app, page, words } = fixtures;
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.tap(words["backup.restore.choose"])]);
    const text = typeof content === "string" ? content : JSON.stringify(content);
    await chooser.setFiles({ name: "backup.json", mimeType: "application/json", buffer: Buffer.from(text) });
    await shown(shows)(fixtures);
  };

async function deleteFirstEntry({ app, page, backend, words }) {
  await page.goto(`${backend.url}/log#${first.id}`);
  await app.tap(words["common.actions.delete"]);
  await app.control("button", words["common.actions.undo"]).waitFor();
  await page.goto(`${backend.url}/restore`);
}

async function turnLockOn(fixtures) {
  await openAsPhone(fixtures, "/privacy", { owner: "confirmed" });
  await toggle("privacy.lock.title")(fixtures);
  await fixtures.page.getByRole("switch", { name: fixtures.words["privacy.lock.title"], checked: true }).waitFor();
}

const asPhone = (phone, shows) =>
  async function (fixtures) {
    await openAsPhone(fixtures, "/", phone);
    await shown(shows)(fixtures);
  };

const TRY_AGAIN = "common.actions.tryAgain";

export const tours = {
  backup: {
    diary: (language) => ({ ...backup, profile: fullDiary(language).profile, entries: backup.entries.slice(0, 20) }),
    stops: {
      backup: ["/backup"],
      question: [null, toggle("backup.lock.title"), "backup.create"],
      "not-saved": [null, "backup.saved.no"],
      "delete-all": ["/delete-all"],
      restore: ["/restore"],
      refused: [null, choose("{}", "backup.refused.title")],
      locked: ["/restore", choose(locked, "backup.restore.locked")],
      damaged: ["/restore", choose(damaged, "backup.damaged.title")],
      whose: ["/restore", choose(foreign, "backup.whose.question")],
      preview: [null, deleteFirstEntry, choose(edited, "backup.changes.deleted")],
      replace: [null, replace, shown("backup.restore.confirmReplace")],
      restored: [null, "backup.restore.confirmReplace", shown("backup.restore.done")],
      undone: [null, "common.actions.undo", shown("backup.result.undone")],
    },
  },
  copy: {
    diary: (language) => ({ ...simulateDiary({ days: 10 }), profile: fullDiary(language).profile }),
    stops: {
      offer: [null, asPhone({}, "backup.copy.offer")],
      off: [null, onPhone("/automatic-copy"), shown("backup.copy.turnOn")],
      on: [null, typePassphrase, "backup.copy.turnOn", shown("backup.copy.switch")],
      delete: [null, toggle("backup.copy.switch"), shown("backup.copy.deleteQuestion")],
      found: [
        null,
        "backup.copy.delete",
        shown("backup.copy.turnOn"),
        onPhone("/automatic-copy", { copy: locked }),
        shown("backup.found.title"),
      ],
      moved: [null, asPhone({ failure: "keyMissing" }, "backup.found.title")],
    },
  },
  "phone-only": {
    diary: fullDiary,
    stops: {
      lock: [null, turnLockOn, asPhone({ owner: "refused" }, "privacy.lock.locked")],
      "key-unavailable": [null, asPhone({ failure: "keyUnavailable" }, "home.failure.title")],
      lasting: [null, TRY_AGAIN, TRY_AGAIN],
      "key-missing": [null, asPhone({ failure: "keyMissing" }, "privacy.recovery.title")],
      "start-again": [null, "privacy.recovery.startAgain"],
    },
  },
};
