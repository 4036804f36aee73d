import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { safeFileName } from "./fileName";
import type { OutgoingFile, PickedFile } from "./types";

/** Any kind of file may be chosen: terminals name theirs .dat, .txt or .csv. Null if cancelled. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const { uri, name, mimeType = "application/octet-stream" } = asset;
  const file = new File(uri);
  return {
    name,
    size: file.size,
    bytes: () => file.bytes(),
    upload: { uri, name, type: mimeType },
  };
}

/** Opens the share sheet; a browser downloads the file. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, safeFileName(name));
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

/** Opens the share sheet; a browser copies the text. */
export async function shareText(message: string): Promise<"shared" | "copied"> {
  await Share.share({ message });
  return "shared";
}

/** Makes a PDF and opens the share sheet; a browser opens its print dialog. */
export async function printPdf(html: string, name: string): Promise<void> {
  const { printToFileAsync } = await import("expo-print");
  const { uri } = await printToFileAsync({ html });
  await shareFile({ name, mimeType: "application/pdf", content: await new File(uri).bytes() });
}
