import { memo, useCallback, useEffect, useRef } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';

import { ErrorState, RecyclingList, SkeletonList } from '../../../../components';
import { spacing } from '../../../../constants/theme';
import { useBottomClearance, useTheme } from '../../../../hooks';
import { useTransactions } from '../../../../services';
import { EmptyTransactionList } from './EmptyTransactionList';
import { FilterTotals } from './FilterTotals';
import { TransactionListItem } from './TransactionListItem';

const QUERY_OPTIONS = { limit: 50, keepPreviousData: true };

// FlashList would otherwise keep a newly saved row scrolled out of view above the first one.
const CONTENT_POSITION_OPTIONS = { disabled: true };

const getRowKey = ({ accountId, id }) => `${accountId}/${id}`;

/** The rows that match `filter`, grouped by day and loaded a page at a time. */
export const TransactionList = memo(function TransactionList({ filter, onClearFilter }) {
  const query = useTransactions({ ...filter, mergeTransfers: true }, QUERY_OPTIONS);
  const { data: transactions, error, retry, hasMore, loadMore } = query;
  const paddingBottom = useBottomClearance();
  const { colors } = useTheme();
  const listRef = useRef(null);
  const isFiltered = Object.values(filter).some(Boolean);
  const isAccountView = Boolean(filter.accountIds);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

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
  if (!transactions) return <SkeletonList rowCount={4} style={styles.loading} />;
  if (transactions.length === 0)
    return <EmptyTransactionList isFiltered={isFiltered} onClearFilter={onClearFilter} />;
  return (
    <RecyclingList
      ref={listRef}
      testID="transaction-list"
      data={transactions}
      keyExtractor={getRowKey}
      renderItem={renderItem}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      contentContainerStyle={{ paddingBottom }}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        isFiltered ? <FilterTotals filter={filter} onClear={onClearFilter} /> : null
      }
      ListFooterComponent={
        hasMore ? (
          <ActivityIndicator aria-hidden color={colors.primary} style={styles.loading} />
        ) : null
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
});

const styles = StyleSheet.create({
  loading: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
});
