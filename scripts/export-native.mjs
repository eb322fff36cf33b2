import { exportApp } from "./web-build.mjs";

// Catches imports that only the browser accepts. Hermes' compiler is not built for Linux on Arm.
const lacksCompiler = process.platform === "linux" && process.arch === "arm64";
exportApp(["ios", "android"], "dist/native", lacksCompiler ? "--no-bytecode" : "");
