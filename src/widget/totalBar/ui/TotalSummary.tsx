import type { ReactElement } from 'react';
import { View } from 'react-native';

import { selectActiveCount, useDraftStore } from '~/entity/draft';
import { useSettings } from '~/entity/settings';
import {
  calculateTally,
  compareWithExpected,
  ExpectedRow,
  formatPieceCounts,
  type PanelAppearance,
} from '~/entity/tally';
import { formatRupees, useChangeAnnouncement } from '~/shared/lib';
import { useScreenLayout } from '~/shared/theme';
import type { Denomination, TypingPosition } from '~/shared/types';
import { AmountText, AppText, SplitRow } from '~/shared/ui';

interface TotalSummaryProps {
  denominations: Denomination[];
  appearance: PanelAppearance;
  typingPosition: TypingPosition | null;
}

export function TotalSummary(props: TotalSummaryProps): ReactElement {
  const { denominations, appearance, typingPosition } = props;
  const tally = calculateTally(denominations, useDraftStore(selectActiveCount));
  const { labels } = useSettings();
  const { isShort } = useScreenLayout();
  const { textColor, mutedColor, amountColor } = appearance;
  const amount = formatRupees(tally.tallyedTotal);
  const comparison = compareWithExpected(tally);
  const isCompact = typingPosition !== null;
  // On a short screen, the keyboard and a whole bar would cover the focused row.
  const hasDetails = !(isCompact && isShort);
  const isTypingAmount = isCompact && typingPosition.denomination === undefined;

  useChangeAnnouncement(
    `${labels.tallyed} ${amount}${comparison ? `. ${comparison.message}` : ''}`,
  );

  return (
    <View role="summary" accessible>
      {hasDetails && (
        <SplitRow
          leading={
            <AppText size="small" color={mutedColor}>
              {formatPieceCounts(tally)}
            </AppText>
          }>
          <AppText size="small" color={mutedColor} className="text-right">
            {labels.total}{' '}
            <AmountText size="small" color={textColor}>
              {formatRupees(tally.denomTotal)}
            </AmountText>
          </AppText>
        </SplitRow>
      )}
      <SplitRow
        leading={
          <AppText weight="bold" color={textColor}>
            {labels.tallyed}
          </AppText>
        }>
        <AmountText
          size={isCompact || isShort ? 'amount-compact' : 'amount'}
          weight="extrabold"
          color={amountColor}>
          {amount}
        </AmountText>
      </SplitRow>
      {hasDetails && (
        <AppText size="caption" color={mutedColor} className="text-right">
          {tally.amountWords}
        </AppText>
      )}
      {(hasDetails || isTypingAmount) && comparison && (
        <View className="mt-1.5">
          <ExpectedRow comparison={comparison} panel={appearance} />
        </View>
      )}
    </View>
  );
}
