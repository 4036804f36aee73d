import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { EmptyState, type EmptyStateProps } from "./EmptyState";
import { isDenied, Loading, QueryState, type Paging, type QueryLike } from "./QueryState";
import { contentPadding, ScreenFrame, ScreenHeading, type FrameProps } from "./ScreenFrame";
import { Stack } from "./Stack";

interface Props<Item> extends FrameProps {
  /** Gives the loading and error states, and further pages if it has them. */
  query?: QueryLike<unknown> & Partial<Paging>;
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** `rows` joins list rows into one card; `cards` spaces the items apart. */
  layout?: "rows" | "cards";
  /** Scrolls with the list, under the title. */
  header?: ReactNode;
  empty: EmptyStateProps;
}

const KEEP_TOP = { disabled: true };

export default function ListScreen<Item>(props: Props<Item>): ReactElement {
  const { query, keyOf, renderItem, layout = "rows", header, empty, ...frame } = props;
  const colors = useColors();
  const refresh = usePullToRefresh();
  const items = isDenied(query?.error) ? [] : (props.items ?? []);
  const joined = { backgroundColor: colors.card, borderColor: colors.hairline };
  const nothing = <EmptyState {...empty} />;
  return (
    <ScreenFrame {...frame}>
      <FlashList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <View
            style={
              layout === "cards"
                ? styles.card
                : [
                    styles.row,
                    joined,
                    index === 0 && styles.first,
                    index === items.length - 1 && styles.last,
                  ]
            }
          >
            {renderItem(item, index)}
          </View>
        )}
        ListHeaderComponent={
          <Stack gap="lg" style={(!frame.compact || !!header) && styles.header}>
            <ScreenHeading {...frame} />
            {header}
          </Stack>
        }
        ListEmptyComponent={
          query ? <QueryState query={query}>{() => nothing}</QueryState> : nothing
        }
        ListFooterComponent={query?.isLoadingMore ? <Loading /> : null}
        onEndReached={() => {
          if (query?.hasMore && !query.isLoadingMore) query.loadMore?.();
        }}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={KEEP_TOP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentPadding(frame)}
        {...refresh}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.lg },
  card: { paddingBottom: SPACE.md },
  row: { borderWidth: 1, borderTopWidth: 0, overflow: "hidden" },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
