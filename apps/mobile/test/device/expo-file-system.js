import fs from "node:fs";
import { join } from "node:path";
import { phone, phoneState } from "../support/phone";

// `picksFolder` is false when the person closes the folder picker.
phoneState(() => ({ diskIsFull: false, picksFolder: true }));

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
  /** As Android's providers do, it numbers a name that is taken. */
  createFile(name) {
    let file = new File(this, name);
    for (let copy = 1; file.exists; copy++) file = new File(this, name.replace(/(\.\w+)?$/, ` (${copy})$1`));
    fs.writeFileSync(file.path, "");
    return file;
  }
  /** The folder is the person's own, outside the app. */
  static async pickDirectoryAsync() {
    if (!phone.picksFolder)
      throw Object.assign(new Error("The file picker was cancelled by the user"), { code: "ERR_PICKER_CANCELLED" });
    const folder = new Directory(phone.folder, "picked-folder");
    folder.create();
    return folder;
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
