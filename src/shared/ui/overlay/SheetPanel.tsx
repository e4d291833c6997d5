import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetFields } from './SheetFields';
import { useDragToClose } from './useDragToClose';
import { useIsKeyboardVisible } from '../../services';
import { MAX_CONTENT_WIDTH } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Footer } from '../layout/Footer';
import { AppText } from '../text/AppText';

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, marginTop: 8 },
});

interface SheetPanelProps {
  title: string;
  /** Shown above the fields, except while the keyboard is visible. */
  preview: ReactNode;
  onClose: () => void;
  actions: ReactNode;
  children: ReactNode;
}

/** The content of a bottom Overlay. Its fields scroll between a fixed header and its actions. */
export function SheetPanel(props: SheetPanelProps): ReactElement {
  const { title, preview, onClose, actions, children } = props;
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { handleProps, dragStyle } = useDragToClose(onClose);

  return (
    <Animated.View style={[styles.sheet, dragStyle]}>
      <View
        className="shrink rounded-t-panel border-t border-border bg-background"
        style={{ paddingBottom: isKeyboardVisible ? 0 : insets.bottom }}>
        <View {...handleProps}>
          <View className="mt-2 h-1 w-10 self-center rounded-full bg-border" />
          <View className="min-h-14 flex-row items-center pl-4 pr-1.5">
            <AppText role="heading" size="heading" weight="extrabold" className="flex-1">
              {title}
            </AppText>
            <IconButton label="Close" icon="close" iconSize={24} color="muted" onPress={onClose} />
          </View>
        </View>
        <SheetFields>
          {!isKeyboardVisible && preview}
          {children}
        </SheetFields>
        <Footer>{actions}</Footer>
      </View>
    </Animated.View>
  );
}
