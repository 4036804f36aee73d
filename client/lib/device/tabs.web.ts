import type { Exclusively } from "../ports";

export const exclusively: Exclusively = async (name, task) => navigator.locks.request(name, task);

export function onOtherTabStore(listener: (key: string) => void): () => void {
  const changed = ({ key }: StorageEvent): void => listener(key ?? "");
  window.addEventListener("storage", changed);
  return () => window.removeEventListener("storage", changed);
}

/** The next navigator opens whatever the address names, which should be Home for a new member. */
export const resetAddress = (): void => window.history.replaceState(null, "", "/app/");
