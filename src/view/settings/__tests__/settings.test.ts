import { screen } from '@testing-library/react-native';

import { buildEntries, getButton, openSetting, openTab, renderApp } from '~test/index';

describe('Settings', () => {
  it.each([
    [{ hasSignatureLines: true }, 'Signature lines on'],
    [{ businessName: 'Corner Store' }, 'Corner Store'],
    [
      { businessName: 'Corner Store', hasSignatureLines: true },
      'Corner Store · Signature lines on',
    ],
  ])('summarizes the receipt settings %j', async (receipt, expected) => {
    await renderApp({ settings: { receipt } });

    await openTab('Settings');

    expect(getButton(expected)).toBeOnTheScreen();
  });

  it('shows the number of saved counts', async () => {
    await renderApp({ entries: buildEntries(2) });

    await openTab('Settings');

    expect(getButton('Backup and export')).toHaveTextContent(/2 saved counts/);
  });

  it('shows the app version in About', async () => {
    await renderApp();

    await openSetting('About');

    expect(screen.getByText('Cash counter · Version 1.2.3')).toBeOnTheScreen();
  });
});
