import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { EntryListQuery } from '~/entity/entry';
import { useThemeColors } from '~/shared/theme';
import { Button, InlineError } from '~/shared/ui';

interface EntryListFooterProps {
  query: EntryListQuery;
}

export function EntryListFooter({ query }: EntryListFooterProps): ReactElement | null {
  const colors = useThemeColors();

  if (query.isFetchingNextPage) {
    return (
      <View className="py-6">
        <ActivityIndicator aria-label="Loading more counts" color={colors.primary} />
      </View>
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <View className="items-center gap-3 pb-6 pt-3">
        <InlineError message="Could not load more counts" />
        <Button
          label="Retry"
          icon="refresh-outline"
          variant="secondary"
          onPress={() => void query.fetchNextPage()}
        />
      </View>
    );
  }
  return null;
}
