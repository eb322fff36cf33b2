import { existsSync } from "node:fs";
import { join } from "node:path";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { runningServer } from "./running-server";

const POSTGRES = process.env.TEST_DATABASE_URL;

test.runIf(POSTGRES)(
  "two copies that start together on an empty PostgreSQL database serve the same cells",
  async () => {
    const address = new URL(POSTGRES);
    const name = `copies_${crypto.randomUUID().replaceAll("-", "")}`;
    address.pathname = name;
    const admin = new pg.Client(POSTGRES);
    await admin.connect();
    await admin.query(`create database ${name}`);
    const copies = await Promise.all([1, 2].map(() => runningServer({ DATABASE_URL: address.href })));
    onTestFinished(async () => {
      await Promise.all(copies.map((copy) => copy.close()));
      await admin.query(`drop database ${name}`).finally(() => admin.end());
    });

    await copies[0].load({ lat: 46.9, lon: 7.4 }, ["2026-06-01"], { grass: 20, aqi: 120 });
    for (const { get, settings } of copies) {
      const expected = [{ pollen: { grass: 6, tree: null }, aqi: 120 }];
      expect(await get("/conditions?lat=46.9&lon=7.4&start=2026-06-01&days=1")).toMatchObject(expected);
      expect(await get("/cells?bbox=7.4,46.9,7.4,46.9&date=2026-06-01")).toMatchObject(expected);
      expect(existsSync(join(settings.dataDir, "cells.sqlite"))).toBe(false);
    }
  },
);
