import { randomUUID } from "expo-crypto";
import { timeOrdered } from "@shared/rules/ids";

export const newId = (): string => timeOrdered(randomUUID(), Date.now());
