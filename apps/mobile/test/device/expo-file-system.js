import fs from "node:fs";
import { join } from "node:path";
import { phone, phoneState } from "../support/phone";

phoneState(() => ({ diskIsFull: false }));

class Item {
  constructor(...parts) {
    this.path = join(...parts.map((part) => part.path ?? part.replace("file://", "")));
  }
  get uri() {
    return `file://${this.path}`;
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Item {
  create() {
    fs.mkdirSync(this.path, { recursive: true });
  }
}

export class File extends Item {
  get size() {
    return fs.statSync(this.path).size;
  }
  write(content) {
    fs.writeFileSync(this.path, phone.diskIsFull ? "" : content);
    if (phone.diskIsFull) throw new Error("No space left on device");
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async text() {
    return fs.readFileSync(this.path, "utf8");
  }
}

export const Paths = {
  cache: new Directory(phone.folder, "cache"),
  document: new Directory(phone.folder, "documents"),
};
