import { fromBase64 } from "@exodus/bytes/base64.js";
import type { RefObject } from "react";
import type { View } from "react-native";
import { shareFile } from "./files";

/** Shares a view as a PNG. On Android the view needs `collapsable={false}`. */
export async function shareView(view: RefObject<View | null>, name: string): Promise<void> {
  const { captureRef } = await import("react-native-view-shot");
  const uri = await captureRef(view, { format: "png", result: "data-uri" });
  const content = fromBase64(uri.slice(uri.indexOf(",") + 1).replace(/\s/g, ""));
  await shareFile({ name, mimeType: "image/png", content });
}
