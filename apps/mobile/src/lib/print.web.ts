import { ShareError } from "./outgoing-file";

const PART_LENGTH = 60_000;

/** Given a long page at once, Chromium parses it half a second at a time. */
async function writeInParts(target: Document, html: string) {
  target.open();
  for (let start = 0; start < html.length;) {
    const end = html.indexOf("\n", start + PART_LENGTH) + 1 || html.length;
    target.write(html.slice(start, end));
    start = end;
    await new Promise((resolve) => setTimeout(resolve));
  }
  target.close();
}

/** A browser opens its print dialog, which can save a PDF. expo-print would print the app's own page. */
export async function sharePdf(name: string, html: string) {
  const frame = Object.assign(document.createElement("iframe"), { inert: true });
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.style.cssText = "position:fixed;width:0;height:0;border:0";
  document.body.append(frame);
  if (frame.contentDocument) await writeInParts(frame.contentDocument, html);

  // The saved file is named after the outer page.
  const { title } = document;
  function finish() {
    document.title = title;
    frame.remove();
  }
  try {
    document.title = name;
    frame.contentWindow?.addEventListener("afterprint", () => setTimeout(finish));
    frame.contentWindow?.print();
  } catch (cause) {
    finish();
    throw new ShareError("unavailable", cause);
  }
}
