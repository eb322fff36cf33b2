// Browsers have everything that Hermes lacks.
export {};
