import { Keyboard } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import type { KeyboardService } from '~/shared/services';

/** The events on which KeyboardController.isVisible changes. */
const VISIBILITY_EVENTS = ['keyboardWillShow', 'keyboardDidHide'] as const;

export const keyboardService: KeyboardService = {
  isVisible: () => KeyboardController.isVisible(),

  subscribe: (listener) => {
    const subscriptions = VISIBILITY_EVENTS.map((event) =>
      KeyboardEvents.addListener(event, listener),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  dismiss: () => Keyboard.dismiss(),
};
