import { TOWNS } from "@allergy-diary/tools/stand-in";
import { NOW } from "./fixtures.js";

/** Towns of the stand-in as saved places, by id. */
export const savedPlaces = (...ids) =>
  ids.map((id) => {
    const { providerId, name, region, country, lat, lon } = TOWNS.find((town) => town.providerId === id);
    return { id, providerId, name, region, country, lat, lon, createdAt: NOW };
  });

export const searchFor = (page, text) => page.getByRole("textbox", { name: "Search for a town" }).fill(text);

/** Waits until the offline cache, which is written after a delay, holds the text. */
export const cacheHolds = (page, text) =>
  page.waitForFunction((wanted) => Object.values(localStorage).some((value) => value.includes(wanted)), text);
