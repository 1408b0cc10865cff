import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { ErrorState, SkeletonList } from '../../../../components';
import { spacing } from '../../../../constants/theme';
import { useBottomClearance } from '../../../../hooks';
import { useTransactions } from '../../../../services';
import { EmptyTransactionList } from './EmptyTransactionList';
import { TransactionListItem } from './TransactionListItem';

const PAGE_SIZE = 50;

// FlashList would otherwise keep a newly saved row scrolled out of view above the first one.
const CONTENT_POSITION_OPTIONS = { disabled: true };

const getRowKey = ({ accountId, id }) => `${accountId}/${id}`;

/** The rows that match `filter`, grouped by day and loaded a page at a time. */
export const TransactionList = memo(function TransactionList({ filter, isFiltered }) {
  const {
    data: transactions,
    error,
    retry,
    hasMore,
    loadMore,
  } = useTransactions(
    { ...filter, mergeTransfers: true },
    { limit: PAGE_SIZE, keepPreviousData: true },
  );
  const paddingBottom = useBottomClearance();
  // A hidden DOM node measures zero, which makes FlashList mount every loaded row.
  const isUnmounted = !useIsFocused() && Platform.OS === 'web';
  const listRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const isAccountView = Boolean(filter.accountIds);

  const restoreScrollOffset = useCallback(() => {
    listRef.current?.scrollToOffset({ offset: scrollOffsetRef.current, animated: false });
  }, []);

  useEffect(() => {
    scrollOffsetRef.current = 0;
    restoreScrollOffset();
  }, [filter, restoreScrollOffset]);

  const renderItem = useCallback(
    ({ item, index }) => (
      <TransactionListItem
        transaction={item}
        isFirstOfDay={transactions[index - 1]?.date !== item.date}
        isLastOfDay={transactions[index + 1]?.date !== item.date}
        isAccountView={isAccountView}
      />
    ),
    [isAccountView, transactions],
  );

  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!transactions) return <SkeletonList rowCount={8} style={styles.skeleton} />;
  if (transactions.length === 0) return <EmptyTransactionList isFiltered={isFiltered} />;
  if (isUnmounted) return null;
  return (
    <FlashList
      ref={listRef}
      testID="transaction-list"
      data={transactions}
      keyExtractor={getRowKey}
      renderItem={renderItem}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      contentContainerStyle={{ paddingBottom }}
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={hasMore ? <SkeletonList rowCount={2} style={styles.skeleton} /> : null}
      onEndReached={hasMore ? loadMore : undefined}
      onEndReachedThreshold={1.5}
      onLoad={restoreScrollOffset}
      onScrollBeginDrag={Keyboard.dismiss}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
    />
  );
});

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
});
