/**
 * Makes a random UUID one of version 7, which starts with its time. Ids made together then lie
 * together in an index, so thirty marks change one page of it and not thirty.
 */
export function timeOrdered(randomUuid: string, now: number): string {
  const time = Math.floor(now).toString(16).padStart(12, "0");
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUuid.slice(15)}`;
}
