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
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((item) => new (item.isFile() ? File : Directory)(this, item.name));
  }
}

export class File extends Item {
  get size() {
    return fs.statSync(this.path).size;
  }
  get lastModified() {
    return this.exists ? fs.statSync(this.path).mtimeMs : null;
  }
  /** It deletes what is in the way, and then moves. */
  moveSync(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error("Destination already exists");
    if (destination.exists) destination.delete();
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }
  write(content) {
    fs.writeFileSync(this.path, phone.diskIsFull ? "" : content);
    fs.utimesSync(this.path, Date.now() / 1000, Date.now() / 1000);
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
