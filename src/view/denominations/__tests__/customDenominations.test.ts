import { screen } from '@testing-library/react-native';

import {
  buildCustom,
  type FakeServices,
  fillField,
  getButton,
  getTotalBar,
  MEAL_COUPON,
  openSetting,
  pressButton,
  renderApp,
  returnToCounter,
  selectRadio,
  typeKeys,
} from '~test/index';

let services: FakeServices;

describe('the Custom section', () => {
  it('has an empty state', async () => {
    await renderApp();

    await openSetting('Denominations');

    expect(screen.getByText('No custom denominations')).toBeOnTheScreen();
  });

  it('states the limit and disables Add at 50 rows', async () => {
    await renderApp({
      denominations: Array.from({ length: 50 }, (_, index) =>
        buildCustom(301 + index, { isActive: false }),
      ),
    });

    await openSetting('Denominations');

    expect(screen.getByText(/limit of 50 custom denominations/)).toBeOnTheScreen();
    expect(getButton('Add custom')).toBeDisabled();
  });
});

describe('adding a custom denomination', () => {
  beforeEach(async () => {
    services = await renderApp();
    await openSetting('Denominations');
    await pressButton('Add custom');
  });

  it('stores its value, kind and trimmed name', async () => {
    typeKeys('Value', '100000');
    await selectRadio('Coin');
    fillField('Name', ' Token ');

    await pressButton('Add');

    expect(await services.denominations.listAll()).toContainEqual(
      buildCustom(100_000, { kind: 'coin', name: 'Token' }),
    );
  });

  it.each([
    ['', 'Enter a value from ₹1 to ₹1,00,000'],
    ['0', 'Enter a value from ₹1 to ₹1,00,000'],
    ['100001', 'Enter a value from ₹1 to ₹1,00,000'],
    ['20', '₹20 is already in your list'],
    ['2', '₹2 is already in your list'],
    ['75', '₹75 is already in your list, but switched off. Switch it on instead.'],
  ])('refuses the value %j with "%s"', async (text, message) => {
    fillField('Value', text);

    await pressButton('Add');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('refuses a name over 20 characters', async () => {
    fillField('Value', '150');
    fillField('Name', 'x'.repeat(21));

    await pressButton('Add');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 20 characters or fewer');
  });

  it('keeps the input and shows a toast when the write fails', async () => {
    services.denominations.save.mockRejectedValue(new Error('disk full'));
    fillField('Value', '150');

    await pressButton('Add');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('₹150');
  });

  it('closes at once when nothing was typed', async () => {
    await pressButton('Close');

    expect(getButton('Add custom')).toBeOnTheScreen();
  });

  it('returns to the typed text on Keep', async () => {
    fillField('Name', 'Token');

    await pressButton('Close');
    await pressButton('Keep');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Token');
  });

  it('reopens empty after Discard', async () => {
    fillField('Name', 'Token');
    await pressButton('Close');
    await pressButton('Discard');

    await pressButton('Add custom');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });
});

describe('changing a custom denomination that has a quantity', () => {
  beforeEach(async () => {
    services = await renderApp({
      denominations: [MEAL_COUPON],
      count: { quantities: { 'note-150': 2 } },
    });
    await openSetting('Denominations');
  });

  it('keeps the quantity on a rename', async () => {
    await pressButton('Edit ₹150 note');
    fillField('Name', 'Voucher');
    await pressButton('Save');
    await returnToCounter();

    expect(screen.getByText('Voucher')).toBeOnTheScreen();
    expect(getTotalBar()).toHaveTextContent(/Tallyed₹300/);
  });

  describe.each([
    ['value', async () => fillField('Value', '175')],
    ['kind', () => selectRadio('Coin')],
  ])('to a new %s', (_field, changeFace) => {
    beforeEach(async () => {
      await pressButton('Edit ₹150 note');
      await changeFace();
    });

    it('warns before saving', () => {
      expect(screen.getByText(/clears this row’s quantity of 2/)).toBeOnTheScreen();
    });

    it('drops the quantity', async () => {
      await pressButton('Save');
      await returnToCounter();

      expect(getButton('Save')).toBeDisabled();
    });
  });

  it('drops the quantity on delete', async () => {
    await pressButton('Delete ₹150 note');
    await pressButton('Delete');
    await returnToCounter();

    expect(getButton('Save')).toBeDisabled();
  });

  it('keeps the quantity when the delete fails', async () => {
    services.denominations.delete.mockRejectedValue(new Error('I/O error'));

    await pressButton('Delete ₹150 note');
    await pressButton('Delete');
    await returnToCounter();

    expect(getTotalBar()).toHaveTextContent(/Tallyed₹300/);
  });
});
