import { deferred } from "./deferred";
import type LoadedList from "./ListScreen";

/** Loaded on demand: Home has no list, and the list library brings all of react-native-web. */
export const ListScreen = deferred(() => import("./ListScreen")) as typeof LoadedList;
