import { File } from "expo-file-system";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import { shareFile } from "./files";
import { ShareError } from "./outgoing-file";

/** In points. */
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const LETTER_REGIONS = ["US", "CA", "MX", "CL", "CO", "CR", "GT", "NI", "PA", "PH", "PR", "SV", "VE", "BZ"];

async function printToBytes(html: string) {
  const paper = LETTER_REGIONS.includes(getLocales()[0]?.regionCode ?? "") ? LETTER : A4;
  // iOS scales the page to the width between the margins, so that width is A4's on either paper.
  const side = (paper.width - A4.width) / 2;
  const margins = { top: 0, bottom: 0, left: side, right: side };
  // Android would otherwise apply the phone's text size, and push the summary off its page.
  const { uri } = await printToFileAsync({ html, ...paper, margins, textZoom: 100 });
  const printed = new File(uri);
  try {
    return await printed.bytes();
  } finally {
    printed.delete();
  }
}

/** `name` has no extension. */
export async function sharePdf(name: string, html: string) {
  const content = await printToBytes(html).catch((cause: unknown) => {
    throw new ShareError("write", cause);
  });
  await shareFile({ name: `${name}.pdf`, mimeType: "application/pdf", uti: "com.adobe.pdf", content });
}
