import { execFile } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";

const COMMAND = fileURLToPath(new URL("../../src/commands/model.ts", import.meta.url));
// The header of a GGUF file, version 3, with no tensors and no metadata.
const EMPTY_MODEL = Buffer.concat([Buffer.from("GGUF\x03"), Buffer.alloc(19)]);

test("a model is fetched into DATA_DIR, and a bad download leaves it in place", { timeout: 120_000 }, async () => {
  const dataDir = mkdtempSync(join(tmpdir(), "model-"));
  const host = createServer(({ url }, response) => {
    const body = url === "/good.gguf" ? EMPTY_MODEL : Buffer.from("<html>Please sign in first</html>");
    response.writeHead(200, { "Content-Length": body.length }).end(body);
  }).listen(0, "127.0.0.1");
  onTestFinished(() => {
    host.close();
    rmSync(dataDir, { recursive: true });
  });
  await once(host, "listening");
  const fetchModel = (file) =>
    promisify(execFile)(
      process.execPath,
      ["--import", "tsx", COMMAND, `http://127.0.0.1:${host.address().port}/${file}`],
      {
        env: { ...process.env, DATA_DIR: dataDir },
      },
    );

  expect((await fetchModel("good.gguf")).stdout).toContain("Restart the server");
  await expect(fetchModel("page.gguf")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("not a GGUF"),
  });
  expect(readdirSync(join(dataDir, "models"))).toEqual(["briefs.gguf"]);
  expect(readFileSync(join(dataDir, "models", "briefs.gguf"))).toEqual(EMPTY_MODEL);
});
