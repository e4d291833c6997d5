import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { InlineError } from '~/shared/ui';

interface RowFrameProps {
  isFocused: boolean;
  rejectionMessage: string | undefined;
  children: ReactNode;
}

/** The card of a Counter row. */
export function RowFrame({ isFocused, rejectionMessage, children }: RowFrameProps): ReactElement {
  return (
    <View
      className={clsx(
        'mb-1.5 flex-row flex-wrap items-center gap-x-2 gap-y-1 rounded-card px-2 py-[7px]',
        isFocused ? 'bg-primary-soft' : 'bg-surface',
      )}>
      {children}
      {rejectionMessage !== undefined && (
        <View className="w-full">
          <InlineError message={rejectionMessage} />
        </View>
      )}
    </View>
  );
}

interface InputFrameProps {
  isFocused: boolean;
  className: string;
  children: ReactNode;
}

/** The box around a row's input. Its border is a separate layer, so focus moves nothing. */
export function InputFrame({ isFocused, className, children }: InputFrameProps): ReactElement {
  return (
    <View className={className}>
      <View
        className={clsx(
          'absolute inset-0 rounded-control bg-surface-raised',
          isFocused ? 'border-2 border-primary' : 'border border-border',
        )}
      />
      <View className="flex-row items-center">{children}</View>
    </View>
  );
}
