import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COINS_COLOR, getNoteColor } from '~/shared/theme';
import type { TallyLine } from '~/shared/types';

import { sumLines } from '../lib/sumLines';

interface CompositionBarProps {
  lines: TallyLine[];
}

/** One segment for each note and one for all coins, sized by rupee value. Decorative. */
export function CompositionBar({ lines }: CompositionBarProps): ReactElement {
  const noteSegments = lines
    .filter((line) => line.kind === 'note')
    .map((line) => ({ color: getNoteColor(line.value), amount: line.rowTotal }));
  const coinsAmount = sumLines(lines, 'coin', 'rowTotal');
  const segments = [...noteSegments, { color: COINS_COLOR, amount: coinsAmount }];

  return (
    <View aria-hidden className="h-1.5 flex-row gap-0.5 overflow-hidden">
      {segments
        .filter((segment) => segment.amount > 0)
        .map(({ color, amount }, index) => (
          <View
            key={index}
            className="shrink basis-1.5 rounded-full"
            style={{ flexGrow: amount, backgroundColor: color }}
          />
        ))}
    </View>
  );
}
