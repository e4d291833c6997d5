import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';

import type { EntryListQuery } from '~/entity/entry';
import { useToday } from '~/shared/lib';
import { useDateFormatter, useServices } from '~/shared/services';
import { SectionHeader } from '~/shared/ui';

import { EntryCard } from './EntryCard';
import { EntryListFooter } from './EntryListFooter';
import { insertMonthHeaders, type ListItem } from '../lib/insertMonthHeaders';

const CONTENT_STYLE = { paddingHorizontal: 16 };
/** By default the list follows the first visible card, which hides a newly saved one. */
const POSITION_OPTIONS = { disabled: true };

const getItemKey = (item: ListItem): string => item.key;
const getItemType = (item: ListItem): string => item.type;

interface EntryListProps {
  query: EntryListQuery;
  /** The list scrolls to the top whenever this changes. */
  scrollResetKey: string;
}

export function EntryList({ query, scrollResetKey }: EntryListProps): ReactElement {
  const { keyboard } = useServices();
  const { formatMonth, formatRelativeDateTime } = useDateFormatter();
  const today = useToday();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = useMemo(() => insertMonthHeaders(query.data ?? []), [query.data]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      item.type === 'month' ? (
        <SectionHeader title={formatMonth(item.timestamp)} />
      ) : (
        <EntryCard
          entry={item.entry}
          dateText={formatRelativeDateTime(item.entry.countedAt, today)}
        />
      ),
    [formatMonth, formatRelativeDateTime, today],
  );

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      ListFooterComponent={<EntryListFooter query={query} />}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={keyboard.dismiss}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
