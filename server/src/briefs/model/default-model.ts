import { join } from "node:path";

export const DEFAULT_MODEL = {
  name: "SmolLM3 3B",
  licence: "Apache-2.0",
  gigabytes: 1.9,
  uri: "hf:ggml-org/SmolLM3-3B-GGUF/SmolLM3-Q4_K_M.gguf",
};

/** Where `npm run model` puts a model, and where the server looks for one. */
export const fetchedModelPath = (dataDir: string) => join(dataDir, "models", "briefs.gguf");
