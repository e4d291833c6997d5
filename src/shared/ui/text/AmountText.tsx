import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';
import { fitFontSize, getFontSize, TABULAR_FIGURES, useScreenLayout } from '../../theme';

/** The screen gutters plus the padding of the widest card. */
const CARD_INSET = 72;

interface AmountTextProps extends Omit<AppTextProps, 'style'> {
  children: string;
}

/** A formatted amount. It shrinks to fit one line of a card instead of wrapping. */
export function AmountText({
  size = 'body',
  weight = 'bold',
  ...textProps
}: AmountTextProps): ReactElement {
  const { contentWidth, fontScale } = useScreenLayout();
  const maxWidth = (contentWidth - CARD_INSET) / fontScale;
  const fontSize = fitFontSize(textProps.children, getFontSize(size), maxWidth);

  return (
    <AppText size={size} weight={weight} style={[TABULAR_FIGURES, { fontSize }]} {...textProps} />
  );
}
