import type { DehydratedState, QueryKey } from "@tanstack/react-query";

/** Android keeps at most 2 MB in one entry, and the outbox shares the store. */
const MOST_CHARACTERS = 1_200_000;
/** What a coach needs beside the pool with no signal, from the least needed to the most. */
const NEEDS = [
  /^\/(batches|sessions|attendance$)/,
  /^\/plans/,
  /^\/sessions\/.*\/register$/,
  /^\/(academy|batches|dashboard|attendance\/poolside)$/,
];
const needFor = ([path]: QueryKey): number =>
  NEEDS.map((paths) => paths.test(String(path))).lastIndexOf(true);
/** A read that failed later still has its last answer, which is what an offline start shows. */
const AS_RESTORED = {
  status: "success",
  error: null,
  fetchFailureReason: null,
  isInvalidated: true,
};

/** The cache as JSON within a size: poolside reads first, then the most recent. */
export function serializeBounded(
  { queries }: DehydratedState,
  budget: number = MOST_CHARACTERS,
): string {
  const ranked = queries
    .map((query) => ({ query, need: needFor(query.queryKey) }))
    .sort((a, b) => b.need - a.need || b.query.state.dataUpdatedAt - a.query.state.dataUpdatedAt);

  const kept: string[] = [];
  let left = budget;
  for (const { query } of ranked) {
    const text = JSON.stringify({ ...query, state: { ...query.state, ...AS_RESTORED } });
    if (text.length >= left) continue;
    left -= text.length + 1;
    kept.push(text);
  }
  return `{"mutations":[],"queries":[${kept.join()}]}`;
}
