import { fromBase64 } from "@exodus/bytes/base64.js";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

const LONGEST_SIDE = 1024;
const JPEG_QUALITY = 0.8;

export type PhotoOrigin = "camera" | "library";
type PickedPhoto = { status: "picked"; bytes: Uint8Array } | { status: "cancelled" | "denied" };

/** A small JPEG. Drawing it anew also drops the place where it was taken. */
export async function pickPhoto(origin: PhotoOrigin): Promise<PickedPhoto> {
  if (origin === "camera" && !(await requestCameraPermissionsAsync()).granted) {
    return { status: "denied" };
  }
  const launch = origin === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launch({ mediaTypes: "images" })).assets?.[0];
  if (!asset) return { status: "cancelled" };

  const { ImageManipulator, SaveFormat } = await import("expo-image-manipulator");
  const scale = Math.min(1, LONGEST_SIDE / Math.max(asset.width, asset.height));
  const image = await ImageManipulator.manipulate(asset.uri)
    .resize({ width: Math.max(1, Math.round(asset.width * scale)) })
    .renderAsync();
  const { base64 = "" } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  return { status: "picked", bytes: fromBase64(base64) };
}
