import { ShareError } from "./outgoing-file";

/** A browser opens its print dialog, which can save a PDF. expo-print would print the app's own page. */
export async function sharePdf(name: string, html: string) {
  const frame = Object.assign(document.createElement("iframe"), { srcdoc: html, inert: true });
  frame.sandbox.add("allow-same-origin", "allow-modals");
  frame.style.cssText = "position:fixed;width:0;height:0;border:0";
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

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
