import { useWindowDimensions } from "react-native";
import { SIZE } from "@/constants";

/** A laptop or a tablet on its side. */
export const useIsWide = (): boolean => useWindowDimensions().width >= SIZE.wide;
