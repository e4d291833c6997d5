import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useEntryList } from '~/entity/entry';
import type { HistorySort } from '~/shared/types';
import { IconButton, Screen, type Segment, SegmentedControl, TabHeader } from '~/shared/ui';

import { HistoryContent } from './HistoryContent';
import { SearchHeader } from './SearchHeader';
import { getHistoryStatus } from '../lib/getHistoryStatus';
import { useHistorySort } from '../model/useHistorySort';

const SORT_SEGMENTS: Segment<HistorySort>[] = [
  { value: 'latest', label: 'Latest' },
  { value: 'oldest', label: 'Oldest' },
];

export function HistoryPage(): ReactElement {
  const [sort, setSort] = useHistorySort();
  const [isSearching, setIsSearching] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = useEntryList(sort, searchText);
  const status = getHistoryStatus(query, searchText);

  function closeSearch(): void {
    setIsSearching(false);
    setSearchText('');
  }

  const searchButton = status === 'loaded' && (
    <IconButton
      label="Search"
      icon="search"
      className="bg-surface"
      onPress={() => setIsSearching(true)}
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen isTab>
        {isSearching ? (
          <SearchHeader text={searchText} onChangeText={setSearchText} onClose={closeSearch} />
        ) : (
          <TabHeader title="History" trailing={searchButton} />
        )}
        {(status === 'loading' || status === 'loaded') && (
          <View className="px-4 pb-1">
            <SegmentedControl
              label="Sort order"
              segments={SORT_SEGMENTS}
              value={sort}
              onChange={setSort}
            />
          </View>
        )}
        <HistoryContent
          status={status}
          query={query}
          scrollResetKey={`${sort}:${searchText}`}
          onClearSearch={closeSearch}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}
