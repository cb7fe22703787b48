import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { Column, SkeletonCards } from '../ui';
import { ErrorNotice } from './ErrorNotice';
import { HeaderExtension } from './HeaderGradient';
import { QueryView } from './QueryView';
import { useContentPadding } from './screenLayout';
import { useRefreshControl } from './useRefreshControl';

// FlashList's default would keep a new first row hidden above the viewport.
const SHOW_NEW_ROWS = { disabled: true };

const getItemId = (item) => item.id;

function Separator() {
  return <View style={styles.separator} />;
}

/**
 * A FlashList over an infinite `query`, for the body of a `<Screen scroll={false}>`.
 * `getItems(page)` returns a page's rows. `headerContent` is drawn on the gradient and `header` on
 * the page; both scroll with the rows. Other props go to FlashList.
 */
export function PagedList({
  query,
  getItems,
  headerContent,
  header,
  empty,
  skeleton,
  onRefresh = query.refetch,
  ...listProps
}) {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap(getItems) ?? [], [pages, getItems]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <FlashList
      testID="paged-list"
      data={items}
      keyExtractor={getItemId}
      contentContainerStyle={contentPadding}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <Column gap="lg" style={(headerContent || header) && styles.header}>
          {headerContent && <HeaderExtension>{headerContent}</HeaderExtension>}
          {header}
        </Column>
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <SkeletonCards count={1} />}
          {query.isFetchNextPageError && <ErrorNotice error={query.error} onRetry={loadNextPage} />}
        </View>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
  separator: { height: spacing.md },
  footer: { paddingTop: spacing.md },
});
