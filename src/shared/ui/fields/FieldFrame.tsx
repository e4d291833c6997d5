import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { InlineError } from '../feedback/InlineError';
import { AppText } from '../text/AppText';

/** The idle padding equals the extra border width of the other states, to avoid a layout shift. */
const BORDER_CLASS_NAMES = {
  idle: 'border border-border-strong p-px',
  focused: 'border-2 border-primary',
  invalid: 'border-2 border-danger',
};

interface FieldFrameProps {
  label: string;
  /** Shown at the end of the label's line. */
  accessory?: ReactNode;
  error?: string;
  isFocused: boolean;
  children: ReactNode;
}

/** The label, border and error of a form field. The input inside carries the accessible name. */
export function FieldFrame(props: FieldFrameProps): ReactElement {
  const { label, accessory, error, isFocused, children } = props;
  const validState = isFocused ? 'focused' : 'idle';

  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row items-end justify-between">
        <AppText size="small" weight="bold">
          {label}
        </AppText>
        {accessory}
      </View>
      <View className={clsx('rounded-control', BORDER_CLASS_NAMES[error ? 'invalid' : validState])}>
        {children}
      </View>
      {error !== undefined && <InlineError message={error} />}
    </View>
  );
}
