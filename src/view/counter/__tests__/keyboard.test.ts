import { act, fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SMALL_NOTES } from '~/shared/consts';
import {
  type FakeServices,
  focusField,
  getButton,
  getTotalBar,
  pressButton,
  renderApp,
  setWindowSize,
  typeKeys,
  waitUntilIdle,
} from '~test/index';

const getScrollView = () => screen.UNSAFE_getByType(KeyboardAwareScrollView);

describe('typing toolbar', () => {
  it('saves the reference count in 27 taps', async () => {
    const { keyboard, entries } = await renderApp();
    // One tap to focus, 16 digits, 8 Nexts (>) and 2 Saves.
    const tapsAfterFocus = [...'124>37>86>12>9>45>8>15>6', 'Save', 'Save'];

    focusField('₹500 note quantity');
    for (const tap of tapsAfterFocus) {
      if (/\d/.test(tap)) typeKeys(keyboard.getFocusedLabel()!, tap);
      else await pressButton(tap === '>' ? /^Next/ : tap);
    }

    expect(entries.create.mock.lastCall![0]).toMatchObject({
      tallyedTotal: 79_306,
      notesCount: 259,
      coinsCount: 83,
    });
  });

  it('names the kind when the next value is both a note and a coin', async () => {
    await renderApp({ denominations: SMALL_NOTES.map((row) => ({ ...row, isActive: true })) });

    focusField('₹5 note quantity');

    expect(getButton('Next ₹20 coin')).toBeOnTheScreen();
  });

  it('names the next active denomination', async () => {
    await renderApp();

    focusField('₹100 note quantity');

    expect(getButton('Next ₹50')).toBeOnTheScreen();
  });

  it.each(['₹1 coin quantity', 'Plus amount'])('replaces Next with Save in %s', async (label) => {
    await renderApp();

    focusField(label);

    expect(getButton(/^(Next|Save)/)).toHaveAccessibleName('Save');
  });

  it.each([
    ['₹200 note quantity', '₹500 note quantity'],
    ['Plus amount', '₹1 coin quantity'],
    ['Expected amount', 'Minus amount'],
  ])('moves from %s to %s on Previous', async (label, expected) => {
    const { keyboard } = await renderApp();
    focusField(label);

    await pressButton('Previous');

    expect(keyboard.getFocusedLabel()).toBe(expected);
  });

  it('disables Previous in the first row', async () => {
    await renderApp();

    focusField('₹2000 note quantity');

    expect(getButton('Previous')).toBeDisabled();
  });

  it('moves on with the return key', async () => {
    const { keyboard } = await renderApp();
    focusField('₹500 note quantity');

    fireEvent(screen.getByLabelText('₹500 note quantity'), 'submitEditing');

    expect(keyboard.getFocusedLabel()).toBe('₹200 note quantity');
  });

  it('does not open the Save sheet from the return key when nothing is counted', async () => {
    await renderApp();

    fireEvent(screen.getByLabelText('₹1 coin quantity'), 'submitEditing');
    await waitUntilIdle();

    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
  });

  it('adds a packet of 100 to the focused row', async () => {
    await renderApp({ count: { quantities: { 'note-500': 24 } } });
    focusField('₹500 note quantity');

    await pressButton('+100');

    expect(screen.getByLabelText('₹500 note quantity')).toHaveDisplayValue('124');
  });

  it('disables +100 where it would pass the limit', async () => {
    await renderApp({ count: { quantities: { 'note-500': 99_900 } } });

    focusField('₹500 note quantity');

    expect(getButton('+100')).toBeDisabled();
  });

  it('has no +100 in an amount field', async () => {
    await renderApp();

    focusField('Plus amount');

    expect(screen.queryByRole('button', { name: '+100' })).not.toBeOnTheScreen();
  });
});

describe('compact total bar', () => {
  it.each([
    ['Done', () => pressButton('Done')],
    ['a drag', () => fireEvent(getScrollView(), 'scrollBeginDrag')],
    ['Android Back', ({ keyboard }: FakeServices) => act(() => keyboard.hideWithoutBlur())],
  ])('returns to the full bar and blurs the field on %s', async (_name, hideKeyboard) => {
    const services = await renderApp();
    focusField('₹500 note quantity');
    expect(screen.queryByRole('button', { name: 'Share Tally' })).not.toBeOnTheScreen();

    await hideKeyboard(services);

    expect(getButton('Share Tally')).toBeOnTheScreen();
    expect(services.keyboard.getFocusedLabel()).toBeUndefined();
  });

  it('keeps the focused row clear of its measured height', async () => {
    setWindowSize({ width: 360, height: 640 });
    await renderApp();
    focusField('₹1 coin quantity');

    fireEvent(getTotalBar(), 'layout', { nativeEvent: { layout: { height: 140 } } });

    // The caret is in the middle of a 58-point row.
    expect(getScrollView().props.bottomOffset).toBeGreaterThanOrEqual(140 + 58 / 2);
  });

  it('shows only the Tallyed amount when large text leaves little height', async () => {
    setWindowSize({ width: 360, height: 640, fontScale: 1.5 });
    await renderApp({ count: { plusAmount: 5 } });

    focusField('₹500 note quantity');

    expect(getTotalBar()).toHaveTextContent('Tallyed₹5');
  });
});
