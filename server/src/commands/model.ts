import { rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { parseArgs } from "node:util";
import { createModelDownloader, readGgufFileInfo } from "node-llama-cpp";
import { DEFAULT_MODEL, fetchedModelPath } from "../briefs/model/default-model";
import { readSettings } from "../settings";

const USAGE = `Usage: npm run model [-- ADDRESS]
       allergy-diary model [ADDRESS]

Fetches the model that writes the briefs into DATA_DIR, in place of any fetched before.
ADDRESS is a GGUF file's URL, or hf:OWNER/REPOSITORY/FILE. The default is ${DEFAULT_MODEL.uri}.
To use a file that is already here, set MODEL_PATH instead.`;

async function fetchModel(address: string, path: string) {
  const downloader = await createModelDownloader({
    modelUri: address,
    dirPath: dirname(path),
    fileName: "download.gguf",
    skipExisting: false,
    showCliProgress: true,
  });
  if (downloader.totalFiles > 1) throw new Error("It comes in several parts. Download them and set MODEL_PATH.");
  const download = await downloader.download();
  // Only a whole file that reads as a model replaces the one in use.
  try {
    await readGgufFileInfo(download, { sourceType: "filesystem", readTensorInfo: false });
  } catch {
    await rm(download);
    throw new Error("What came is not a GGUF file.");
  }
  await rename(download, path);
}

try {
  const { values, positionals } = parseArgs({ options: { help: { type: "boolean" } }, allowPositionals: true });
  const [address] = positionals;
  if (values.help) console.log(USAGE);
  else {
    const path = fetchedModelPath(readSettings().dataDir);
    const { name, gigabytes, licence, uri } = DEFAULT_MODEL;
    console.log(`Fetching ${address ?? `${name} (${gigabytes} GB, ${licence})`}`);
    await fetchModel(address ?? uri, path);
    console.log(`Saved as ${path}. Restart the server to use it.`);
  }
} catch (error) {
  console.error(`The model could not be fetched. ${(error as Error).message}`);
  process.exit(1);
}
