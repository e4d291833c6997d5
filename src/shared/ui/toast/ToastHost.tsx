import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { resumeToast, type ToastProps } from './showToast';
import { Button } from '../controls/Button';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

function renderToast(params: ToastConfigParams<ToastProps>): ReactElement {
  const { type, text1, isVisible, hide, props } = params;
  const hasRetry = isVisible && props.onRetry !== undefined;

  function handleRetry(): void {
    hide();
    props.onRetry?.();
  }

  return (
    <View
      aria-hidden={!isVisible}
      // A toast covers the header, whose buttons must stay usable.
      style={{ pointerEvents: hasRetry ? 'auto' : 'none' }}
      className="min-h-11 max-w-[92%] flex-row items-center gap-2 rounded-[26px] bg-foreground px-4 py-2">
      <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color="background" />
      <AppText role="alert" size="small" weight="bold" color="background" className="shrink">
        {text1}
      </AppText>
      {hasRetry && (
        <View className="-mr-2 ml-1">
          <Button label="Retry" variant="secondary" size="pill" onPress={handleRetry} />
        </View>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

/**
 * Displays toasts. A modal covers the root host, so each open Overlay mounts another, and the
 * last one mounted receives the toasts.
 */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  useEffect(() => resumeToast, []);
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 6} />;
}
