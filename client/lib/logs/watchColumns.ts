import AsyncStorage from "@react-native-async-storage/async-storage";
import { formatColumns, parseColumns, type Columns } from "@shared/formats/columns";

// A watch file is read on the device, offline too, so the choice is kept there.
const keyOf = (layout: string): string => `watch-columns:${layout}`;

/** The columns last picked by hand for a file with these headings. */
export async function recallColumns(layout: string): Promise<Columns | undefined> {
  const stored = await AsyncStorage.getItem(keyOf(layout));
  return stored ? parseColumns(stored) : undefined;
}

export const rememberColumns = (layout: string, columns: Columns): Promise<void> =>
  AsyncStorage.setItem(keyOf(layout), formatColumns(columns));
