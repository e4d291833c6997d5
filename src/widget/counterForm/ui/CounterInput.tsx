import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { getFontFamily, getFontSize, useScreenLayout } from '~/shared/theme';
import { NumberInput, type NumberInputProps } from '~/shared/ui';

import type { CounterField } from '../model/useCounterField';

/** The width of the largest value with its caret and padding, at font scale 1. */
export const INPUT_WIDTHS = { quantity: 60, amount: 132 };

const styles = StyleSheet.create({
  input: { minHeight: 44, width: '100%' },
  quantity: { paddingHorizontal: 0, textAlign: 'center', fontSize: getFontSize('subheading') },
  amount: { paddingHorizontal: 10, textAlign: 'right', fontSize: getFontSize('body') },
});

interface CounterInputProps extends Pick<NumberInputProps, 'label' | 'state' | 'placeholder'> {
  unit: keyof typeof INPUT_WIDTHS;
  field: CounterField;
}

export function CounterInput({ unit, field, ...inputProps }: CounterInputProps): ReactElement {
  const { fontScale } = useScreenLayout();
  const fontFamily = getFontFamily(inputProps.state.text === '' ? 'medium' : 'bold');
  // On Android, a centred or right-aligned input consumes drags, so the list would not scroll.
  const hasTouchOverlay = Platform.OS === 'android' && !field.isFocused;

  return (
    <View style={{ flexGrow: 1, width: INPUT_WIDTHS[unit] * fontScale }}>
      <NumberInput
        style={[styles.input, styles[unit], { fontFamily }]}
        {...inputProps}
        {...field.inputProps}
      />
      {hasTouchOverlay && (
        <Pressable
          aria-hidden
          accessible={false}
          focusable={false}
          onPress={field.focus}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
