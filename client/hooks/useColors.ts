import { createContext, useContext } from "react";
import { LIGHT, type Colors } from "@/constants";

/** Follows the system. A part that is exported as an image provides `LIGHT` for itself. */
export const ColorsContext = createContext<Colors>(LIGHT);

export const useColors = (): Colors => useContext(ColorsContext);
