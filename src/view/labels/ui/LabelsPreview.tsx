import type { ReactElement } from 'react';
import { View } from 'react-native';

import { buildTallyRows, calculateTally } from '~/entity/tally';
import { SEED_DENOMINATIONS } from '~/shared/consts';
import type { Labels } from '~/shared/types';
import { AmountText, AppText, SectionHeader, SplitRow } from '~/shared/ui';

const EXAMPLE_TALLY = calculateTally(SEED_DENOMINATIONS, {
  quantities: { 'note-500': 5 },
  plusAmount: 300,
  minusAmount: 800,
  expectedAmount: null,
});

interface LabelsPreviewProps {
  labels: Labels;
}

export function LabelsPreview({ labels }: LabelsPreviewProps): ReactElement {
  const { summary, tallyed } = buildTallyRows(EXAMPLE_TALLY, labels);

  return (
    <View>
      <SectionHeader title="Preview" />
      <View accessible role="summary" className="gap-1.5 rounded-panel bg-panel p-3.5">
        {summary.map(({ id, label, sign, amount }) => (
          <SplitRow key={id} leading={<AppText color="on-panel-muted">{label}</AppText>}>
            <AmountText color="on-panel">{sign + amount}</AmountText>
          </SplitRow>
        ))}
        <SplitRow
          leading={
            <AppText weight="bold" color="on-panel">
              {tallyed.label}
            </AppText>
          }>
          <AmountText size="amount-compact" weight="extrabold" color="on-panel">
            {tallyed.amount}
          </AmountText>
        </SplitRow>
      </View>
    </View>
  );
}
