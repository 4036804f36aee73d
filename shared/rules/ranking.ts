import type { SwimmerForm } from "../contract/results";

interface Swim {
  swimmerId: string;
  swimmerName: string;
  date: string;
  timeMs: number;
}

/** Ranks swimmers by their best of these swims, which are of one event and given oldest first. */
export function rankSwimmers(swims: readonly Swim[]): SwimmerForm[] {
  const forms = new Map<string, Omit<SwimmerForm, "rank" | "improvementPct">>();
  for (const { swimmerId, swimmerName, date, timeMs } of swims) {
    const before = forms.get(swimmerId);
    const best = before && before.bestMs <= timeMs ? before : { bestMs: timeMs, bestOn: date };
    forms.set(swimmerId, {
      swimmerId,
      swimmerName,
      bestMs: best.bestMs,
      bestOn: best.bestOn,
      firstMs: before?.firstMs ?? timeMs,
      latestMs: timeMs,
      swims: (before?.swims ?? 0) + 1,
    });
  }
  let rank = 0;
  return [...forms.values()]
    .sort((a, b) => a.bestMs - b.bestMs || a.swimmerName.localeCompare(b.swimmerName))
    .map((form, index, sorted) => {
      if (form.bestMs !== sorted[index - 1]?.bestMs) rank = index + 1;
      const gainPct = ((form.firstMs - form.bestMs) * 100) / form.firstMs;
      return { ...form, rank, improvementPct: form.swims > 1 ? gainPct : null };
    });
}
