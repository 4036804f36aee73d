import type { ReactElement } from "react";
import { QueryState, Screen } from "@/components";
import type { ApiQuery } from "@/hooks/useApi";

interface Props<Data> {
  title: string;
  query: ApiQuery<Data>;
  children: (data: Data) => ReactElement;
}

/** Stands in for a whole screen until its record is there. */
export function WhenLoaded<Data>({ title, query, children }: Props<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
