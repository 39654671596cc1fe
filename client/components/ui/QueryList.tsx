import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useIsOffline } from '@/shared/offline/connectivity';
import { EmptyHint, QueryView, type EmptyHintProps, type ViewableQuery } from './QueryView';

export interface QueryListProps<Row> {
  /** A paged query loads more on scroll. */
  query: ViewableQuery<{ items: Row[] }> & {
    hasNextPage?: boolean;
    fetchNextPage?: () => Promise<unknown>;
  };
  getKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  empty: EmptyHintProps;
  header?: ReactElement;
  footer?: ReactElement | null;
}

export function getId(row: { id: string | number }): string {
  return String(row.id);
}

/** Presents rows that are already in memory as a list's query. */
export function toLoadedQuery<Row>(items: Row[]): ViewableQuery<{ items: Row[] }> {
  return { data: { items }, error: null, refetch: () => Promise.resolve() };
}

/** A virtualized list with its loading, failure and empty states, and pull to refresh. */
export function QueryList<Row>({
  query,
  getKey,
  renderRow,
  empty,
  header,
  footer,
}: QueryListProps<Row>) {
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }
  return (
    <FlatList
      tabIndex={0}
      data={query.data?.items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={<QueryView query={query}>{() => <EmptyHint {...empty} />}</QueryView>}
      onEndReached={query.hasNextPage ? () => query.fetchNextPage?.() : undefined}
      onEndReachedThreshold={1}
      refreshing={isRefreshing && !isOffline}
      onRefresh={refreshList}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
