import { screen } from '@testing-library/react-native';

import {
  buildCount,
  createFakeServices,
  createPendingPromise,
  DATE_LOCALE,
  getTotalBar,
  launchApp,
  openTab,
  pressButton,
  renderApp,
} from '~test/index';

describe('startup', () => {
  it('shows the splash while the database opens', async () => {
    const services = createFakeServices();
    services.database.open.mockReturnValue(createPendingPromise());

    await launchApp(services);

    expect(screen.getByRole('progressbar', { name: 'Opening Ginti' })).toBeOnTheScreen();
  });

  it('opens the Counter on Retry after the database failed to open', async () => {
    const services = createFakeServices();
    services.database.open.mockRejectedValueOnce(new Error('disk full'));
    await launchApp(services);
    expect(screen.getByRole('heading', { name: 'Could not open your records' })).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getTotalBar()).toBeOnTheScreen();
  });

  it('recovers from a render error with the draft intact', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const services = createFakeServices({ count: { plusAmount: 7 } });
    services.system.getDateLocale.mockImplementation(() => {
      throw new Error('render failure');
    });
    await launchApp(services);
    services.system.getDateLocale.mockReturnValue(DATE_LOCALE);
    consoleError.mockRestore();

    await pressButton('Retry');

    expect(getTotalBar()).toHaveTextContent(/Seven Only/);
  });

  it('uses defaults when settings cannot be read', async () => {
    const services = createFakeServices();
    services.settings.read.mockRejectedValue(new Error('unreadable'));

    await launchApp(services);

    expect(getTotalBar()).toHaveTextContent(/Tallyed₹0/);
  });

  it('does not overwrite settings that it could not read', async () => {
    const services = createFakeServices();
    services.settings.read.mockRejectedValue(new Error('unreadable'));

    await launchApp(services);

    expect(services.settings.write).not.toHaveBeenCalled();
  });

  it('replaces only the invalid labels with defaults', async () => {
    await renderApp({ settings: { labels: { total: 'Cash', plus: 7, minus: '' } } });

    await openTab('Settings');

    expect(screen.getByText('Cash, Plus, Minus, Tallyed')).toBeOnTheScreen();
  });

  it('keeps the valid fields of a damaged draft', async () => {
    const count = {
      quantities: { 'note-500': 2, 'note-100': 1.5 },
      plusAmount: 'x',
      minusAmount: 1,
    };

    await renderApp({ settings: { draft: { count } } });

    expect(getTotalBar()).toHaveTextContent(/Tallyed₹999/);
  });

  it('returns to the new count when the edited entry no longer exists', async () => {
    const edit = { entryId: 'missing', count: buildCount({ plusAmount: 9 }) };

    await renderApp({ settings: { draft: { count: buildCount({ plusAmount: 7 }), edit } } });

    expect(getTotalBar()).toHaveTextContent(/Seven Only/);
  });

  it('starts even if pruning the cache fails', async () => {
    const services = createFakeServices();
    services.files.pruneCache.mockRejectedValue(new Error('busy'));

    await launchApp(services);

    expect(services.files.pruneCache).toHaveBeenCalled();
    expect(getTotalBar()).toBeOnTheScreen();
  });
});
