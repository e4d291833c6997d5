import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  compareWithExpected,
  CompositionBar,
  ExpectedRow,
  formatCompactBreakdown,
} from '~/entity/tally';
import { formatRupees } from '~/shared/lib';
import type { Entry } from '~/shared/types';
import { AmountText, AppText, PressableScale, SplitRow } from '~/shared/ui';

interface EntryCardProps {
  entry: Entry;
  dateText: string;
}

/** FlashList recycles cards, so a card must hold no state about its entry. */
export const EntryCard = memo(function EntryCard({
  entry,
  dateText,
}: EntryCardProps): ReactElement {
  const comparison = compareWithExpected(entry);
  const hasLines = entry.lines.length > 0;

  return (
    <PressableScale
      onPress={() => router.navigate(`/entry/${entry.id}`)}
      className="mb-2.5 gap-2 rounded-card bg-surface px-4 py-3.5">
      <View>
        <View className="flex-row flex-wrap items-center justify-end gap-x-3">
          <AppText weight="bold" numberOfLines={2} className="grow basis-2/5">
            {entry.title}
          </AppText>
          <AmountText
            size="heading"
            weight="extrabold"
            color={entry.tallyedTotal < 0 ? 'danger' : 'foreground'}>
            {formatRupees(entry.tallyedTotal)}
          </AmountText>
        </View>
        <SplitRow
          leading={
            <AppText size="caption" color="muted">
              {dateText}
            </AppText>
          }>
          <AppText size="caption" color="muted">
            {entry.labelsSnapshot.tallyed}
          </AppText>
        </SplitRow>
      </View>
      {hasLines && <CompositionBar lines={entry.lines} />}
      <AppText size="caption" color="muted">
        {hasLines ? formatCompactBreakdown(entry.lines) : 'No notes or coins'}
      </AppText>
      {comparison && <ExpectedRow comparison={comparison} />}
    </PressableScale>
  );
});
