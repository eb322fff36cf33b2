import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";

const SERVE = "server/src/commands/serve.ts";

function launch(command, prepare = () => {}) {
  const dataDir = mkdtempSync(join(tmpdir(), "server-"));
  prepare(dataDir);
  const [program, ...args] = command.split(" ");
  const child = spawn(program, args, {
    cwd: join(import.meta.dirname, "../../.."),
    env: { ...process.env, PORT: "0", DATA_DIR: dataDir, DATABASE_URL: "" },
    detached: true,
  });
  // Its output closes only when the server has ended too, and not merely its launcher.
  const ended = once(child, "close");
  let isRunning = true;
  void ended.then(() => (isRunning = false));
  onTestFinished(() => {
    if (isRunning) process.kill(-child.pid, "SIGKILL");
    rmSync(dataDir, { recursive: true });
  });
  return { child, dataDir, ended };
}

async function addressOf(child) {
  let url;
  for await (const line of createInterface(child.stdout)) if ((url = /http:\S+$/.exec(line)?.[0])) break;
  child.stdout.resume();
  return url;
}

async function stopDuringRequest(command) {
  const { child, ended } = launch(command);
  const url = await addressOf(child);

  const headers = { "content-type": "application/json", expect: "100-continue" };
  const unfinished = request(`${url}/briefs`, { method: "POST", headers });
  await once(unfinished, "continue");
  child.kill("SIGTERM");
  await sleep(600);
  const body = JSON.stringify({ kind: "morning", language: "en", sensitivities: ["grass"], days: [] });
  const [response] = await once(unfinished.end(body), "response");
  return { answer: response.resume().statusCode, exit: await ended };
}

test("on SIGTERM, npm run server finishes the request under way and exits with 0", async () => {
  expect(await stopDuringRequest("npm run -s server")).toEqual({ answer: 200, exit: [0, null] });
});

test("on SIGTERM, requests that wait on new connections are all answered", async () => {
  const { child, ended } = launch(`node --import tsx ${SERVE}`);
  const url = await addressOf(child);
  // A stopped process stands for a busy one: the system takes the connections, and nothing reads them.
  child.kill("SIGSTOP");
  const sent = Array.from({ length: 30 }, () => request(`${url}/conditions?lat=49.6&lon=6.1`, { agent: false }).end());
  const answers = Promise.all(sent.map(async (one) => (await once(one, "response"))[0].resume().statusCode));
  await Promise.all(sent.map((one) => once(one, "finish")));
  child.kill("SIGTERM");
  child.kill("SIGCONT");
  expect(await answers).toEqual(Array(30).fill(200));
  expect(await ended).toEqual([0, null]);
});

test("under npx, whose shell keeps the signal, it finishes the request and ends too", async () => {
  expect((await stopDuringRequest(`npx --no -- node --import tsx ${SERVE}`)).answer).toBe(200);
});

test("a corrupt store stops the start, and is named with its path", async () => {
  const spoil = (dataDir) => writeFileSync(join(dataDir, "cells.sqlite"), "not a database".repeat(100));
  const { child, dataDir, ended } = launch(`node --import tsx ${SERVE}`, spoil);
  expect(await text(child.stderr)).toContain(join(dataDir, "cells.sqlite"));
  expect(await ended).toEqual([1, null]);
});
