import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, fillField, focusField, renderApp, typeKeys } from '~test/index';

const QUANTITY = '₹500 note quantity';
const PLUS = 'Plus amount';

describe('a quantity field', () => {
  it.each([
    ['007', '7'],
    ['1,200', '1200'],
    ['12.5', '12'],
    ['-5', ''],
    ['1e3', '1'],
    ['123456', '12345'],
  ])('shows the keystrokes %j as %j', async (keys, expected) => {
    await renderApp();

    typeKeys(QUANTITY, keys);

    expect(screen.getByLabelText(QUANTITY)).toHaveDisplayValue(expected);
  });

  it.each(['₹1,200.00', ' 1 200 ', '१२००'])('accepts pasted %j', async (text) => {
    await renderApp({ count: { quantities: { 'note-500': 7 } } });

    fillField(QUANTITY, text);

    expect(screen.getByLabelText(QUANTITY)).toHaveDisplayValue('1200');
  });

  it.each([
    ['12.50', 'Whole numbers only'],
    ['12,50', 'Whole numbers only'],
    ['1,23,456', 'Up to 99,999'],
  ])('rejects pasted %j with "%s"', async (text, reason) => {
    await renderApp({ count: { quantities: { 'note-500': 7 } } });

    fillField(QUANTITY, text);

    expect(screen.getByLabelText(QUANTITY)).toHaveDisplayValue('7');
    expect(screen.getByRole('alert')).toHaveTextContent(reason);
  });

  it.each([
    ['345', '345'],
    ['1', '1'],
    ['-5', '12'],
    ['-1', '12'],
    ['.5', '12'],
    [',', '12'],
  ])('shows the keystrokes %j over a focused 12 as %j', async (keys, expected) => {
    await renderApp({ count: { quantities: { 'note-500': 12 } } });
    focusField(QUANTITY);

    typeKeys(QUANTITY, keys);

    expect(screen.getByLabelText(QUANTITY)).toHaveDisplayValue(expected);
  });

  it('keeps the value selected after a rejected first key', async () => {
    await renderApp({ count: { quantities: { 'note-500': 12 } } });
    focusField(QUANTITY);
    typeKeys(QUANTITY, '-');
    await advanceTime(2000);

    typeKeys(QUANTITY, '5');

    expect(screen.getByLabelText(QUANTITY)).toHaveDisplayValue('5');
  });

  it('rejects all of a slowly typed fraction', async () => {
    await renderApp();

    for (const key of '25.50') {
      typeKeys(QUANTITY, key);
      await advanceTime(1500);
    }

    expect(screen.getByLabelText(QUANTITY)).toHaveDisplayValue('25');
  });

  it('announces the reason for a rejection', async () => {
    await renderApp();

    typeKeys(QUANTITY, '.');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Whole numbers only');
  });

  it('accepts keystrokes again once the reason has gone', async () => {
    await renderApp();
    typeKeys(QUANTITY, '1.');
    await advanceTime(2000);

    typeKeys(QUANTITY, '2');

    expect(screen.getByLabelText(QUANTITY)).toHaveDisplayValue('12');
  });

  it.each([
    ['a deletion', '1'],
    ['a paste', '15'],
  ])('accepts %s straight after a rejection', async (_name, text) => {
    await renderApp();
    typeKeys(QUANTITY, '12.');

    fillField(QUANTITY, text);

    expect(screen.getByLabelText(QUANTITY)).toHaveDisplayValue(text);
  });
});

describe('an amount field', () => {
  it('regroups on every keystroke', async () => {
    await renderApp();

    typeKeys(PLUS, '12345678');

    expect(screen.getByLabelText(PLUS)).toHaveDisplayValue('₹1,23,45,678');
  });

  it.each([
    ['₹1,20', '₹120'],
    ['₹,200', '₹200'],
    ['₹1,2500', '₹12,500'],
    ['5₹1,200', '₹51,200'],
  ])('shows ₹1,200 edited to %s as %s', async (editedText, expected) => {
    await renderApp({ count: { plusAmount: 1200 } });

    fillField(PLUS, editedText);

    expect(screen.getByLabelText(PLUS)).toHaveDisplayValue(expected);
  });

  it.each([
    ['₹12,45', '₹1,29,845'],
    ['₹2,345', '₹9,82,345'],
    ['₹172,345', '₹1,79,82,345'],
  ])(
    'keeps the caret when ₹12,345 is edited to %s and 98 is typed',
    async (editedText, expected) => {
      await renderApp({ count: { plusAmount: 12_345 } });
      fillField(PLUS, editedText);

      typeKeys(PLUS, '98');

      expect(screen.getByLabelText(PLUS)).toHaveDisplayValue(expected);
    },
  );

  it('states its limit in rupees', async () => {
    await renderApp();

    fillField(PLUS, '100000000');

    expect(screen.getByRole('alert')).toHaveTextContent('Up to ₹9,99,99,999');
  });
});
