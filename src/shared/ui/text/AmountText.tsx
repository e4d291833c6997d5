import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';
import { fitFontSize, getFontSize, TABULAR_FIGURES, useScreenLayout } from '../../theme';

/** The screen gutters plus the padding of the widest card. */
const CARD_INSET = 72;

interface AmountTextProps extends Omit<AppTextProps, 'style'> {
  children: string;
  /** A width to fit in, as long as the text stays at least as large as a caption. */
  preferredWidth?: number;
}

/** A formatted amount. It shrinks to fit one line of a card instead of wrapping. */
export function AmountText({
  size = 'body',
  weight = 'bold',
  preferredWidth = 0,
  ...textProps
}: AmountTextProps): ReactElement {
  const { contentWidth, fontScale } = useScreenLayout();
  const fitToWidth = (width: number): number =>
    fitFontSize(textProps.children, getFontSize(size), width / fontScale);
  const isLegible = fitToWidth(preferredWidth) >= getFontSize('caption');
  const fontSize = fitToWidth(isLegible ? preferredWidth : contentWidth - CARD_INSET);

  return (
    <AppText size={size} weight={weight} style={[TABULAR_FIGURES, { fontSize }]} {...textProps} />
  );
}
