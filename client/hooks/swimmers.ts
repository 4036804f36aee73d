import { swimmersApi, type Swimmer } from "@shared/contract/swimmers";
import { useApiList, useApiQuery } from "./useApi";

export const useSwimmer = (id: string): ReturnType<typeof useApiQuery<typeof swimmersApi.get>> =>
  useApiQuery(swimmersApi.get, { id });

/** Every active swimmer by name, kept on the device so that pickers work offline. Staff only. */
export const useAllSwimmers = (): Swimmer[] =>
  useApiList(swimmersApi.list, {}, { all: true }).items;
