import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '~/shared/theme';
import { AppText, SplitRow } from '~/shared/ui';

import type { PanelAppearance } from './panelAppearance';
import type { ExpectedComparison } from '../lib/compareWithExpected';

const OUTCOMES: Record<ExpectedComparison['outcome'], { className: string; color: ColorName }> = {
  short: { className: 'bg-danger-soft', color: 'danger' },
  excess: { className: 'bg-warning-soft', color: 'warning' },
  match: { className: 'bg-primary-soft', color: 'primary' },
};

interface ExpectedRowProps {
  comparison: ExpectedComparison;
  /** The panel that the row is on, if any. */
  panel?: PanelAppearance;
}

export function ExpectedRow({ comparison, panel }: ExpectedRowProps): ReactElement {
  const { className, color } = OUTCOMES[comparison.outcome];
  return (
    <SplitRow
      leading={
        <AppText size="small" color={panel?.mutedColor ?? 'muted'}>
          Expected {comparison.amount}
        </AppText>
      }>
      <View className={clsx('rounded-control px-2.5 py-[3px]', panel?.pillClassName ?? className)}>
        <AppText size="caption" weight="bold" color={color}>
          {comparison.message}
        </AppText>
      </View>
    </SplitRow>
  );
}
