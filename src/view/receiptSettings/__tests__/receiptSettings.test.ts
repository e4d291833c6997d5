import { screen } from '@testing-library/react-native';

import {
  fillField,
  getSwitch,
  openSetting,
  pressButton,
  renderApp,
  restartApp,
  toggleSwitch,
} from '~test/index';

describe('Receipt settings', () => {
  it('has signature lines off by default', async () => {
    await renderApp();

    await openSetting('Receipt');

    expect(getSwitch('Signature lines')).not.toBeChecked();
  });

  it('applies to the PDF after a restart', async () => {
    const services = await renderApp({ count: { plusAmount: 5 } });
    await openSetting('Receipt');
    fillField('Business name', 'Corner Store');
    await toggleSwitch('Signature lines');
    await pressButton('Save');
    await restartApp(services);

    await pressButton('Share Tally');

    expect(services.receipts.createPdf.mock.lastCall![0]).toMatch(/Corner Store[^]*Counted by/);
  });

  it('leaves without asking when a typed name was deleted again', async () => {
    await renderApp();
    await openSetting('Receipt');
    fillField('Business name', 'C');
    fillField('Business name', '');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
