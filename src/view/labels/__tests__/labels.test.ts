import { screen } from '@testing-library/react-native';

import {
  type FakeServices,
  fillField,
  getTotalBar,
  openSetting,
  pressAndroidBack,
  pressButton,
  renderApp,
  restartApp,
} from '~test/index';

describe('Labels', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderApp();
    await openSetting('Labels');
  });

  it('previews a label as it is typed', () => {
    fillField('Minus', 'Expenses');

    expect(screen.getByRole('summary')).toHaveTextContent(/Expenses−₹800/);
  });

  it('stores a trimmed label in any script', async () => {
    fillField('Total', ' कुल ');
    await pressButton('Save');

    await restartApp(services);

    expect(getTotalBar()).toHaveTextContent(/coinsकुल ₹0/);
  });

  it.each([
    ['  ', 'Enter a label'],
    ['x'.repeat(21), 'Use 20 characters or fewer'],
  ])('refuses %j with "%s"', async (text, message) => {
    fillField('Plus', text);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('keeps the text and shows a toast when the write fails', async () => {
    services.settings.write.mockRejectedValue(new Error('disk full'));
    fillField('Plus', 'Float');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
    expect(screen.getByLabelText('Plus')).toHaveDisplayValue('Float');
  });

  it('continues editing on Keep', async () => {
    fillField('Plus', 'Float');

    await pressAndroidBack();
    await pressButton('Keep');

    expect(screen.getByLabelText('Plus')).toHaveDisplayValue('Float');
  });

  it('leaves the labels unchanged on Discard', async () => {
    fillField('Plus', 'Float');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('Total, Plus, Minus, Tallyed')).toBeOnTheScreen();
  });
});
