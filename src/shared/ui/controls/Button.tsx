import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { ActivityIndicator, type ViewStyle } from 'react-native';

import { PressableScale } from './PressableScale';
import { type ColorName, type TextSize, useScreenLayout, useThemeColors } from '../../theme';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  secondary: { className: 'bg-surface', color: 'foreground' },
  raised: { className: 'bg-surface-raised', color: 'foreground' },
  danger: { className: 'bg-danger', color: 'background' },
  accent: { className: 'bg-accent', color: 'on-accent' },
  panel: { className: 'bg-panel-raised', color: 'on-panel' },
} satisfies Record<string, { className: string; color: ColorName }>;

const SIZES = {
  regular: { className: 'min-h-[52px] rounded-control px-3', textSize: 'body', iconSize: 20 },
  wide: { className: 'min-h-[52px] rounded-control px-8', textSize: 'body', iconSize: 20 },
  bar: { className: 'min-h-12 rounded-control px-2.5', textSize: 'body', iconSize: 20 },
  toolbar: { className: 'min-h-11 rounded-control px-2.5', textSize: 'body', iconSize: 18 },
  pill: { className: 'min-h-9 rounded-full px-3.5', textSize: 'small', iconSize: 16 },
} satisfies Record<string, { className: string; textSize: TextSize; iconSize: number }>;

const LAYOUTS = {
  /** The label's width plus a share of the row's free space. */
  grow: { flexGrow: 1 },
  /** Half of the row. On a narrow screen, where a label can need more, it acts as `grow`. */
  half: { flex: 1 },
  /** The main action of a toolbar, whose width does not depend on its label. */
  main: { flexBasis: '42%', flexShrink: 1 },
} satisfies Record<string, ViewStyle>;

/** Extends the 36-point pill to a 48-point touch target. */
const PILL_HIT_SLOP = 6;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  layout?: keyof typeof LAYOUTS;
  icon?: IconName;
  iconPosition?: 'leading' | 'trailing' | 'only';
  isDisabled?: boolean;
  isBusy?: boolean;
}

export const Button = memo(function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  layout,
  icon,
  iconPosition = 'leading',
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { isNarrow } = useScreenLayout();
  const { color, className: variantClassName } = VARIANTS[variant];
  const { textSize, iconSize, className: sizeClassName } = SIZES[size];

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      hitSlop={size === 'pill' ? PILL_HIT_SLOP : undefined}
      containerStyle={layout && LAYOUTS[layout === 'half' && isNarrow ? 'grow' : layout]}
      className={clsx(
        'min-w-11 items-center justify-center gap-1.5 py-1',
        iconPosition === 'trailing' ? 'flex-row-reverse' : 'flex-row',
        variantClassName,
        sizeClassName,
        isDisabled && 'opacity-40',
      )}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={color} />}
      {iconPosition !== 'only' && (
        <AppText size={textSize} weight="bold" color={color} className="shrink text-center">
          {label}
        </AppText>
      )}
    </PressableScale>
  );
});
