#!/usr/bin/env node
import { WEB_BUILD } from "../locations";

const USAGE = `Usage: allergy-diary                      serve the app and its API
       allergy-diary server               serve the API alone
       allergy-diary cells import FILE... load pollen, air or weather files (see cells --help)
       allergy-diary model                fetch the language model that writes the briefs

PORT (8787), HOST (127.0.0.1), DATA_DIR (./data) and DATABASE_URL configure them all.`;

// Each command reads what is left of the arguments, as it does when npm runs it.
const [command] = process.argv.splice(2, 1);
if (command === undefined) process.argv.push("--web", WEB_BUILD);

if (command === undefined || command === "server") await import("./serve");
else if (command === "cells") await import("./cells");
else if (command === "model") await import("./model");
else if (["--help", "-h", "help"].includes(command)) console.log(USAGE);
else {
  console.error(`There is no command "${command}".\n\n${USAGE}`);
  process.exitCode = 1;
}
