import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import type { LineRow, TallyRows } from '~/entity/tally';
import { formatFace } from '~/shared/lib';
import { useThemeColors } from '~/shared/theme';
import { AmountText, AppText, DenominationBadge, SplitRow } from '~/shared/ui';

/** Drawn as SVG because iOS does not dash a border that is set on one side only. */
function DashedDivider(): ReactElement {
  const stroke = useThemeColors()['border-strong'];
  return (
    <View aria-hidden className="my-1 opacity-60">
      <Svg width="100%" height={1}>
        <Line x2="100%" y1={0.5} y2={0.5} stroke={stroke} strokeDasharray="3 2" />
      </Svg>
    </View>
  );
}

function BreakdownLine(line: LineRow): ReactElement {
  const face = line.name === null ? formatFace(line) : `${formatFace(line)}, ${line.name}`;
  return (
    <View accessible role="group" aria-label={`${face} × ${line.quantity} = ${line.amount}`}>
      <SplitRow
        leading={
          <View className="flex-row items-center gap-3">
            <DenominationBadge value={line.value} kind={line.kind} scale={0.78} />
            <View className="shrink">
              <AppText color="muted">
                {line.hasBothKinds && `${line.kind} `}× {line.quantity}
              </AppText>
              {line.name !== null && (
                <AppText size="caption" color="muted">
                  {line.name}
                </AppText>
              )}
            </View>
          </View>
        }>
        <AmountText>{line.amount}</AmountText>
      </SplitRow>
    </View>
  );
}

interface BreakdownTableProps {
  rows: TallyRows;
}

export function BreakdownTable({ rows }: BreakdownTableProps): ReactElement {
  const { lines, summary, tallyed } = rows;
  return (
    <View className="gap-1.5 rounded-card bg-surface p-4">
      {lines.map((line) => (
        <BreakdownLine key={line.id} {...line} />
      ))}
      {lines.length > 0 && <DashedDivider />}
      {summary.map(({ id, label, sign, amount }) => (
        <View key={id} accessible>
          <SplitRow leading={<AppText color="muted">{label}</AppText>}>
            <AmountText>{sign + amount}</AmountText>
          </SplitRow>
        </View>
      ))}
      <DashedDivider />
      <View accessible>
        <SplitRow
          leading={
            <AppText size="subheading" weight="bold">
              {tallyed.label}
            </AppText>
          }>
          <AmountText size="subheading" color={tallyed.isNegative ? 'danger' : 'foreground'}>
            {tallyed.amount}
          </AmountText>
        </SplitRow>
      </View>
    </View>
  );
}
