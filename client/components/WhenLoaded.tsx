import type { ReactElement } from "react";
import { isDenied, QueryState, type QueryLike } from "./QueryState";
import { Screen } from "./Screen";

interface Props<Data> {
  title: string;
  query: QueryLike<Data>;
  children: (data: Data) => ReactElement;
}

/** Stands in for a whole screen until its record is there. */
export function WhenLoaded<Data>({ title, query, children }: Props<Data>): ReactElement {
  if (query.data !== undefined && !isDenied(query.error)) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
