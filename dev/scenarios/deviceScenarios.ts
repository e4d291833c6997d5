import { Dimensions } from 'react-native';
import type { KeyboardService } from '~/shared/services';
import { MAX_FONT_SCALE } from '~/shared/theme';

import type { Scenario } from './scenario';

const KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '', '0', '⌫'];

function appendNumberPad(): void {
  const pad = Object.assign(document.createElement('div'), { className: 'number-pad' });
  pad.append(
    ...KEYS.map((key) => Object.assign(document.createElement('span'), { textContent: key })),
  );
  document.body.append(pad);
}

/** Reports a keyboard, and draws a picture of one, from a field's focus until `dismiss`. */
function createSimulatedKeyboard(): KeyboardService {
  const listeners = new Set<() => void>();

  function setIsVisible(isVisible: boolean): void {
    document.body.classList.toggle('has-keyboard', isVisible);
    listeners.forEach((listener) => listener());
  }

  const isField = ({ target }: Event): boolean =>
    target instanceof Element && target.matches('input, textarea');

  appendNumberPad();
  document.addEventListener('focusin', (event) => {
    if (isField(event)) setIsVisible(true);
  });
  // On a phone, tapping a button leaves the focus in the field.
  document.addEventListener('mousedown', (event) => {
    if (!isField(event)) event.preventDefault();
  });

  return {
    isVisible: () => document.body.classList.contains('has-keyboard'),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    dismiss: () => {
      if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
      setIsVisible(false);
    },
  };
}

export const DEVICE_SCENARIOS: Record<string, Scenario> = {
  keyboard: (services) => ({ ...services, keyboard: createSimulatedKeyboard() }),

  // A browser has no system font scale, so the scale is reported here and applied by preview.css.
  'large-text': (services) => {
    const getDimensions = Dimensions.get.bind(Dimensions);
    Dimensions.get = (dimension) => ({ ...getDimensions(dimension), fontScale: MAX_FONT_SCALE });
    document.body.classList.add('has-large-text');
    return services;
  },
};
