import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from './Footer';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';
import { DiscardDialog, useDiscardPrompt } from '../overlay/DiscardDialog';

/** The offset below the caret for the rest of the field and its error. */
const FIELD_CLEARANCE = 52;

interface FormScreenProps {
  title: string;
  hasUnsavedChanges: boolean;
  actions: ReactNode;
  children: ReactNode;
}

/** A stack screen whose actions stay above the keyboard and that asks before losing changes. */
export function FormScreen(props: FormScreenProps): ReactElement {
  const { title, hasUnsavedChanges, actions, children } = props;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const discardPrompt = useDiscardPrompt();
  const [footerHeight, setFooterHeight] = useState(0);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    discardPrompt.open(() => navigation.dispatch(data.action));
  });

  return (
    <Screen>
      <StackHeader title={title} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled">
        <View className="gap-3.5 px-4 pb-4">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        <Footer>{actions}</Footer>
      </KeyboardStickyView>
      <DiscardDialog prompt={discardPrompt} />
    </Screen>
  );
}
