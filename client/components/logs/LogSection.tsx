import type { ReactElement } from "react";
import {
  type Action,
  Card,
  EmptyState,
  type IconName,
  QueryState,
  RowGroup,
  Section,
  ShowMore,
} from "@/components";
import type { ApiList } from "@/hooks/useApi";

interface Props<Item> {
  title: string;
  list: ApiList<Item>;
  icon: IconName;
  prompt: string;
  add: Action;
  /** Gives a keyed row. */
  children: (item: Item) => ReactElement;
}

/** A swimmer's records of one kind, with the button that adds another. */
export function LogSection<Item>(props: Props<Item>): ReactElement {
  const { title, list, icon, prompt, add, children } = props;
  return (
    <Section title={title} action={list.data?.length === 0 ? undefined : add}>
      <QueryState query={list}>
        {(items) =>
          items.length === 0 ? (
            <Card>
              <EmptyState icon={icon} message={prompt} action={add} />
            </Card>
          ) : (
            <RowGroup>{items.map(children)}</RowGroup>
          )
        }
      </QueryState>
      <ShowMore list={list} />
    </Section>
  );
}
