import type { ColorName } from '~/shared/theme';
import type { ButtonVariant } from '~/shared/ui';

export interface PanelAppearance {
  className: string;
  /** Replaces the comparison pill's background where that would equal the panel's. */
  pillClassName?: string;
  textColor: ColorName;
  mutedColor: ColorName;
  amountColor: ColorName;
  primaryButton: ButtonVariant;
  secondaryButton: ButtonVariant;
}

const DEFAULT_APPEARANCE: PanelAppearance = {
  className: 'bg-panel',
  textColor: 'on-panel',
  mutedColor: 'on-panel-muted',
  amountColor: 'on-panel',
  primaryButton: 'accent',
  secondaryButton: 'panel',
};

const NEGATIVE_APPEARANCE: PanelAppearance = {
  className: 'bg-danger-soft',
  pillClassName: 'bg-background',
  textColor: 'foreground',
  mutedColor: 'muted',
  amountColor: 'danger',
  primaryButton: 'primary',
  secondaryButton: 'raised',
};

/** Returns the colours of a panel that shows `tallyedTotal`. Red is unreadable on the green one. */
export function getPanelAppearance(tallyedTotal: number): PanelAppearance {
  return tallyedTotal < 0 ? NEGATIVE_APPEARANCE : DEFAULT_APPEARANCE;
}
