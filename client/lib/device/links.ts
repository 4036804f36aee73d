import { openBrowserAsync } from "expo-web-browser";
import { Linking } from "react-native";

export async function openLink(url: string): Promise<void> {
  await openBrowserAsync(url);
}

export const ring = (mobile: string): Promise<void> => Linking.openURL(`tel:${mobile}`);
