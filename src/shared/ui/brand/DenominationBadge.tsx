import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { formatFaceValue } from '../../lib';
import { BADGE_TEXT_COLOR, fitFontSize, getCoinColors, getNoteColor } from '../../theme';
import type { Face } from '../../types';

/** Dimensions at scale 1. A coin is centred in the width of a note, so that columns align. */
const NOTE = { width: 64, height: 38, radius: 7, inset: 3, fontSize: 15, textWidth: 53 };
const COIN = { diameter: 44, ring: 4, fontSize: 14, textWidth: 36 };

interface ShapeProps {
  value: number;
  scale: number;
}

export function NoteShape({ value, scale }: ShapeProps): ReactElement {
  const width = NOTE.width * scale;
  const height = NOTE.height * scale;
  return (
    <View
      className="overflow-hidden"
      style={{
        width,
        height,
        borderRadius: NOTE.radius * scale,
        backgroundColor: getNoteColor(value),
      }}>
      <View
        className="absolute rounded-full bg-white/30"
        style={{ width: height, height, right: -height * 0.36, bottom: -height * 0.3 }}
      />
      <View
        className="flex-1 border border-white/60"
        style={{ margin: NOTE.inset * scale, borderRadius: (NOTE.radius - NOTE.inset) * scale }}
      />
    </View>
  );
}

function CoinShape({ value, scale }: ShapeProps): ReactElement {
  const { ring, center } = getCoinColors(value);
  return (
    <View
      className="rounded-full"
      style={{
        width: COIN.diameter * scale,
        height: COIN.diameter * scale,
        borderWidth: COIN.ring * scale,
        borderColor: ring,
        backgroundColor: center,
      }}
    />
  );
}

const VARIANTS = {
  note: { Shape: NoteShape, ...NOTE },
  coin: { Shape: CoinShape, ...COIN },
};

interface DenominationBadgeProps extends Face {
  scale?: number;
}

/** The picture of a note or coin. It is decorative: the row around it names the denomination. */
export const DenominationBadge = memo(function DenominationBadge({
  value,
  kind,
  scale = 1,
}: DenominationBadgeProps): ReactElement {
  const { Shape, fontSize, textWidth } = VARIANTS[kind];
  const text = formatFaceValue(value);

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: NOTE.width * scale }}>
      <Shape value={value} scale={scale} />
      <Text
        allowFontScaling={false}
        className="absolute font-extrabold"
        style={{
          color: BADGE_TEXT_COLOR,
          fontSize: fitFontSize(text, fontSize, textWidth) * scale,
        }}>
        {text}
      </Text>
    </View>
  );
});
