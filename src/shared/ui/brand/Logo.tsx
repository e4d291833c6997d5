import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { LIGHT_COLORS } from '../../theme';

const VERTICAL_STROKES = 'M30 28v40M42 28v40M54 28v40M66 28v40';
const DIAGONAL_STROKE = 'M20 60 76 36';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactElement {
  const { panel, accent, 'on-panel': onPanel } = LIGHT_COLORS;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={panel} />
        <Path d={VERTICAL_STROKES} stroke={onPanel} strokeWidth={6} strokeLinecap="round" />
        <Path d={DIAGONAL_STROKE} stroke={panel} strokeWidth={13} strokeLinecap="round" />
        <Path d={DIAGONAL_STROKE} stroke={accent} strokeWidth={7} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
