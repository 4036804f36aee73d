import type { ReactElement } from "react";
import { QueryState, Screen } from "@/components";
import { isDenied } from "@/components/QueryState";
import { useSwimmer } from "@/hooks/swimmers";
import type { Overlaid } from "@/lib/outbox/overlay";
import type { Swimmer } from "@shared/contract/swimmers";

interface Props {
  swimmerId: string;
  /** The screen's title while there is no swimmer to show. */
  title: string;
  children: (swimmer: Overlaid<Swimmer>) => ReactElement;
}

/** Draws a screen about one swimmer once their record is there, and until then why it is not. */
export function SwimmerGate({ swimmerId, title, children }: Props): ReactElement {
  const query = useSwimmer(swimmerId);
  if (query.data && !isDenied(query.error)) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
