import { getDocumentAsync } from "expo-document-picker";
import { safeFileName } from "./fileName";
import type { OutgoingFile, PickedFile } from "./types";

const DOWNLOAD_START_MS = 60_000;

export async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  const bytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
  return { name: file.name, size: file.size, bytes, upload: file };
}

export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: safeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

export async function shareText(message: string): Promise<"shared" | "copied"> {
  await navigator.clipboard.writeText(message);
  return "copied";
}

/** expo-print would print the app's page, so the document gets a frame, where no script may run. */
export async function printPdf(html: string, name: string): Promise<void> {
  document.querySelector("iframe[data-print]")?.remove();
  const frame = Object.assign(document.createElement("iframe"), { srcdoc: html, title: name });
  frame.dataset.print = "";
  frame.sandbox.add("allow-modals", "allow-same-origin");
  frame.style.cssText = "position:fixed;width:0;height:0;border:0;visibility:hidden";
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
