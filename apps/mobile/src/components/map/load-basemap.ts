import * as basemap from "./basemap";

export type Basemap = typeof basemap;

/** On a phone the outlines and towns are in the bundle, and Metro evaluates them at this first use. */
export const loadBasemap = async (): Promise<Basemap> => ({ ...basemap });
