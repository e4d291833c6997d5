import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ExpectedRow, getPanelAppearance, type TallyRows } from '~/entity/tally';
import { useDateFormatter } from '~/shared/services';
import type { Entry } from '~/shared/types';
import { AmountText, AppText } from '~/shared/ui';

interface EntryPanelProps {
  entry: Entry;
  rows: TallyRows;
}

export function EntryPanel({ entry, rows }: EntryPanelProps): ReactElement {
  const { formatFullDateTime } = useDateFormatter();
  const appearance = getPanelAppearance(entry.tallyedTotal);
  const { className, textColor, mutedColor, amountColor } = appearance;

  return (
    <View className={clsx('rounded-panel p-[18px]', className)}>
      <AppText role="heading" size="subheading" weight="bold" color={textColor}>
        {entry.title}
      </AppText>
      <AppText size="caption" color={mutedColor}>
        {formatFullDateTime(entry.countedAt)}
      </AppText>
      <View accessible className="mt-3.5">
        <AppText size="small" color={mutedColor}>
          {rows.tallyed.label}
        </AppText>
        <AmountText size="amount" weight="extrabold" color={amountColor}>
          {rows.tallyed.amount}
        </AmountText>
        <AppText size="caption" color={mutedColor}>
          {rows.words}
        </AppText>
      </View>
      {rows.expected && (
        <View accessible className="mt-3">
          <ExpectedRow comparison={rows.expected} panel={appearance} />
        </View>
      )}
    </View>
  );
}
