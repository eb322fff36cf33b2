import { readdirSync, readFileSync } from "node:fs";
import { join, posix } from "node:path";
import { expect, test } from "vitest";

const ROOT = join(import.meta.dirname, "../..");
const APP = "apps/mobile/src";

const sourcesIn = (folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => posix.join(folder, file.replaceAll("\\", "/")));
const moduleOf = (path) => path.replace(/(\.web)?\.tsx?$/, "").replace(/\/index$/, "");

/** Each import within a package, of types too, as `[from, to]`. */
const IMPORTS = [APP, "packages/domain/src", "packages/data/src", "server/src"]
  .flatMap(sourcesIn)
  .flatMap((file) =>
    [...readFileSync(join(ROOT, file), "utf8").matchAll(/from "([.~][^"]*)"/g)].map(([, path]) => [
      moduleOf(file),
      moduleOf(path.startsWith("~") ? APP + path.slice(1) : posix.join(posix.dirname(file), path)),
    ]),
  );

function circlesAmong(edges) {
  const circles = [];
  const done = new Set();
  function visit(node, path) {
    if (path.includes(node)) return circles.push([...path.slice(path.indexOf(node)), node].join(" → "));
    if (done.has(node)) return;
    done.add(node);
    for (const next of new Set(edges.flatMap(([from, to]) => (from === node && to !== node ? to : []))))
      visit(next, [...path, node]);
  }
  for (const [from] of edges) visit(from, []);
  return circles;
}

test("a circle is found", () => {
  expect(
    circlesAmong([
      ["a", "b"],
      ["b", "c"],
      ["c", "a"],
      ["a", "d"],
    ]),
  ).toEqual(["a → b → c → a"]);
});

test("no files import each other in a circle", () => {
  expect(circlesAmong(IMPORTS)).toEqual([]);
});

test("no folders of components and hooks import each other in a circle", () => {
  const folderOf = (path) => path.slice(APP.length + 1).match(/^(components\/)?[^/]+/)[0];
  const inApp = IMPORTS.filter((ends) => ends.every((path) => /^apps.*\/(components|hooks)\//.test(path)));
  expect(circlesAmong(inApp.map((ends) => ends.map(folderOf)))).toEqual([]);
});
