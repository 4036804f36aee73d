import { useMemo } from "react";
import { z } from "zod";
import { endpoint } from "@shared/contract/endpoint";
import { clockTime, day, id, pageOf } from "@shared/contract/fields";
import { type Day, weekRange } from "@shared/rules/calendar";
import { useToday } from "@/lib/clock";
import { useMember } from "@/lib/session";
import { type ApiQuery, useApiList, useApiQuery } from "./useApi";

// The fields of sessions and batches that plans read.
const session = z.object({
  id,
  batchId: id,
  date: day,
  start: clockTime,
  end: clockTime,
  status: z.enum(["planned", "held", "cancelled"]),
});
export type PlannableSession = z.infer<typeof session>;

const listSessions = endpoint({
  method: "GET",
  path: "/sessions",
  summary: "Sessions by date",
  query: z.object({ from: day, to: day }),
  response: pageOf(session),
});
const getSession = endpoint({
  method: "GET",
  path: "/sessions/:id",
  summary: "One session",
  response: session,
});
const listBatches = endpoint({
  method: "GET",
  path: "/batches",
  summary: "Batches by name",
  response: pageOf(z.object({ id, name: z.string() })),
});

export function useSessionsOfWeek(date: Day | undefined): PlannableSession[] | undefined {
  const today = useToday();
  return useApiList(
    listSessions,
    { query: weekRange(date ?? today) },
    { all: true, enabled: !!date },
  ).data;
}

export function usePlannableSession(sessionId: string | undefined): ApiQuery<PlannableSession> {
  return useApiQuery(getSession, { id: sessionId ?? "" }, { enabled: !!sessionId });
}

/** Names by batch id; empty for a swimmer's login. */
export function useBatchNames(): Map<string, string> {
  const enabled = useMember().role !== "swimmer";
  const { items } = useApiList(listBatches, {}, { all: true, enabled });
  return useMemo(() => new Map(items.map((batch) => [batch.id, batch.name])), [items]);
}
