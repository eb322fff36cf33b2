import type { Api } from "@allergy-diary/contract";
import { existsSync } from "node:fs";
import { fetchedModelPath } from "./model/default-model";
import { loadModel } from "./model/llama";
import { INSTRUCTIONS } from "./model/prompt";
import { modelWriter, type ModelWriterOptions } from "./model/writer";
import { draftBrief } from "./phrases";
import { firstAnswer, type Writer } from "./writers";

export type { Attempt } from "./model/writer";
export { textOf } from "./phrases";

export interface BriefOptions extends ModelWriterOptions {
  dataDir: string;
  /** A GGUF file to use in place of the one that `npm run model` fetches into `dataDir`. */
  modelPath?: string | undefined;
  modelThreads?: number | undefined;
  /** Told about the model's state, and never about a request. */
  report?: (message: string) => void;
}

export interface BriefService {
  write(request: Api["BriefRequest"], signal?: AbortSignal): Promise<Api["BriefText"]>;
  /** Settles once the model has loaded, with whether there is one. Until then the phrase writer answers. */
  ready: Promise<boolean>;
  close(): Promise<void>;
}

async function openModelWriter(options: BriefOptions) {
  const { dataDir, modelPath: path = fetchedModelPath(dataDir), modelThreads: threads, report } = options;
  if (!existsSync(path)) {
    report?.(
      "No language model, so the phrase writer writes the briefs. `npm run model` (or `allergy-diary model`) fetches one.",
    );
    return null;
  }
  try {
    const writer = modelWriter(await loadModel({ path, threads, instructions: INSTRUCTIONS }), options);
    report?.(`Briefs are written by the model in ${path}.`);
    return writer;
  } catch (error) {
    report?.(`The model in ${path} did not load, so the phrase writer writes the briefs. ${(error as Error).message}`);
    return null;
  }
}

export function createBriefService(options: BriefOptions): BriefService {
  if (options.modelPath && !existsSync(options.modelPath))
    throw new Error(`MODEL_PATH names no file: ${options.modelPath}`);
  const writers: Writer[] = [];
  const opened = openModelWriter(options);
  return {
    ready: opened.then((writer) => {
      if (writer) writers.push(writer);
      return writer !== null;
    }),
    write: async (request, signal) => firstAnswer(writers, draftBrief(request), signal),
    async close() {
      const writer = await opened;
      writers.length = 0;
      await writer?.close();
    },
  };
}
