import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings } from '~/entity/settings';
import {
  compareWithExpected,
  ExpectedRow,
  formatPieceCounts,
  type PanelAppearance,
} from '~/entity/tally';
import { formatRupees, useChangeAnnouncement } from '~/shared/lib';
import { useScreenLayout } from '~/shared/theme';
import type { Denomination, TypingPosition } from '~/shared/types';
import { AmountText, AppText, SplitRow } from '~/shared/ui';

import { LiveTally, LiveTallyProvider, useLiveTally } from './LiveTally';

function TotalAnnouncer({ label }: { label: string }): null {
  const tally = useLiveTally();
  const comparison = compareWithExpected(tally);
  const message = `${label} ${formatRupees(tally.tallyedTotal)}`;
  useChangeAnnouncement(comparison ? `${message}. ${comparison.message}` : message);
  return null;
}

function LiveComparison({ appearance }: { appearance: PanelAppearance }): ReactElement | null {
  const comparison = compareWithExpected(useLiveTally());
  if (!comparison) return null;
  return (
    <View className="mt-1.5">
      <ExpectedRow comparison={comparison} panel={appearance} />
    </View>
  );
}

interface TotalSummaryProps {
  denominations: Denomination[];
  appearance: PanelAppearance;
  typingPosition: TypingPosition | null;
}

export function TotalSummary(props: TotalSummaryProps): ReactElement {
  const { denominations, appearance, typingPosition } = props;
  const { labels } = useSettings();
  const { isShort } = useScreenLayout();
  const { textColor, mutedColor, amountColor } = appearance;
  const isCompact = typingPosition !== null;
  const amountSize = isCompact || isShort ? 'amount-compact' : 'amount';
  // On a short screen, the keyboard and a whole bar would cover the focused row.
  const hasDetails = !(isCompact && isShort);
  const isTypingAmount = isCompact && typingPosition.denomination === undefined;

  return (
    <LiveTallyProvider denominations={denominations}>
      <TotalAnnouncer label={labels.tallyed} />
      <View role="summary" accessible>
        {hasDetails && (
          <SplitRow
            leading={
              <AppText size="small" color={mutedColor}>
                <LiveTally>{formatPieceCounts}</LiveTally>
              </AppText>
            }>
            <AppText size="small" color={mutedColor} className="text-right">
              {labels.total}{' '}
              <LiveTally>
                {({ denomTotal }) => (
                  <AmountText size="small" color={textColor}>
                    {formatRupees(denomTotal)}
                  </AmountText>
                )}
              </LiveTally>
            </AppText>
          </SplitRow>
        )}
        <SplitRow
          leading={
            <AppText weight="bold" color={textColor}>
              {labels.tallyed}
            </AppText>
          }>
          <LiveTally>
            {({ tallyedTotal }) => (
              <AmountText size={amountSize} weight="extrabold" color={amountColor}>
                {formatRupees(tallyedTotal)}
              </AmountText>
            )}
          </LiveTally>
        </SplitRow>
        {hasDetails && (
          <AppText size="caption" color={mutedColor} className="text-right">
            <LiveTally>{({ amountWords }) => amountWords}</LiveTally>
          </AppText>
        )}
        {(hasDetails || isTypingAmount) && <LiveComparison appearance={appearance} />}
      </View>
    </LiveTallyProvider>
  );
}
