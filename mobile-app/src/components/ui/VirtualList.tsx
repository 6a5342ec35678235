import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from './Button';
import { contentStyles } from './contentStyles';
import { Column, Divider } from './Layout';
import { useRefreshControl } from './useRefreshControl';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { radii, spacing } from '../../theme';

/** The part of an infinite query that loads further pages. */
interface Pagination {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

/** The props that do not depend on the type of item. */
export interface ListBodyProps {
  header?: ReactNode;
  emptyState?: ReactElement;
  onRefresh?: () => Promise<unknown>;
  pagination?: Pagination;
}

interface VirtualListProps<Item> extends ListBodyProps, Pick<FlashListProps<Item>, 'getItemType'> {
  ref?: Ref<FlashListRef<Item>>;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** `rows` joins `ListItem`s into one card; `cards` puts a gap between the items. */
  layout?: 'rows' | 'cards';
}

/** The scrolling body of a screen that lists any number of items. */
export function VirtualList<Item>({
  ref,
  items,
  getKey,
  getItemType,
  renderItem,
  layout = 'rows',
  header,
  emptyState,
  onRefresh,
  pagination,
}: VirtualListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset() + spacing.lg;
  // The keyboard would cover a centred empty state.
  const centresEmptyState = !useKeyboardState(({ isVisible }) => isVisible) && items.length === 0;

  function loadNextPage(): void {
    if (pagination?.hasNextPage && !pagination.isFetching) {
      pagination.fetchNextPage();
    }
  }

  return (
    <Column fill style={contentStyles.column}>
      <FlashList
        ref={ref}
        data={items}
        keyExtractor={getKey}
        getItemType={getItemType}
        renderItem={({ item, index }) =>
          layout === 'rows' ? (
            <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
              {renderItem(item)}
            </CardSegment>
          ) : (
            <View style={styles.gapBelow}>{renderItem(item)}</View>
          )
        }
        ListHeaderComponent={
          header ? (
            <Column gap="md" style={styles.gapBelow}>
              {header}
            </Column>
          ) : null
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          pagination?.hasNextPage ? <NextPageStatus pagination={pagination} /> : null
        }
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          flexGrow: centresEmptyState ? 1 : 0,
          padding: spacing.lg,
          paddingBottom,
        }}
      />
    </Column>
  );
}

function NextPageStatus({ pagination }: { pagination: Pagination }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (pagination.isFetching) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.progress.fill}
        style={styles.spinner}
      />
    );
  }
  const label = t(pagination.isFetchNextPageError ? 'common.retry' : 'common.showMore');
  return <Button variant="text" label={label} onPress={pagination.fetchNextPage} />;
}

/** One row's part of a card that spans the whole list. */
function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.background.card, borderColor: colors.border.divider },
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  gapBelow: { paddingBottom: spacing.md },
  spinner: { padding: spacing.lg },
  segment: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
