import { screen } from '@testing-library/react-native';

import {
  createPendingPromise,
  getSwitch,
  getTotalBar,
  openSetting,
  pressButton,
  renderApp,
  restartApp,
  returnToCounter,
  toggleSwitch,
} from '~test/index';

async function openDenominations() {
  const services = await renderApp({ count: { quantities: { 'note-2000': 3 } } });
  await openSetting('Denominations');
  return services;
}

describe('denomination switches', () => {
  it('says which quantity was dropped', async () => {
    await openDenominations();

    await toggleSwitch('₹2000 note');

    expect(screen.getByRole('alert')).toHaveTextContent('Removed ₹2000 × 3 from the counter');
  });

  it('shows no toast when there was no quantity', async () => {
    await openDenominations();

    await toggleSwitch('₹500 note');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('moves before the write completes', async () => {
    const { denominations } = await openDenominations();
    denominations.save.mockReturnValue(createPendingPromise());

    await toggleSwitch('₹2000 note');

    expect(getSwitch('₹2000 note')).not.toBeChecked();
  });

  it('starts at 0 when switched back on', async () => {
    await openDenominations();

    await toggleSwitch('₹2000 note');
    await toggleSwitch('₹2000 note');
    await returnToCounter();

    expect(screen.getByLabelText('₹2000 note quantity')).toHaveDisplayValue('');
  });

  it('starts at 0 after a crash before each draft write', async () => {
    const services = await openDenominations();
    async function toggleAndCrash() {
      services.settings.write.mockReturnValueOnce(createPendingPromise());
      await toggleSwitch('₹2000 note');
      await restartApp(services);
    }

    await toggleAndCrash();
    await openSetting('Denominations');
    await toggleAndCrash();

    expect(screen.getByLabelText('₹2000 note quantity')).toHaveDisplayValue('');
  });

  it('drops a picked date when it empties the count', async () => {
    const count = { quantities: { 'note-2000': 3 } };
    await renderApp({
      settings: { draft: { count, details: { countedAt: '2026-03-31T06:00:00.000Z' } } },
    });
    await openSetting('Denominations');

    await toggleSwitch('₹2000 note');
    await returnToCounter();
    await pressButton('Add one ₹500 note');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Date, 8 Jan 2027' })).toBeOnTheScreen();
  });

  it('updates the summary in Settings', async () => {
    await openDenominations();

    await toggleSwitch('₹75 note');
    await pressButton('Back');

    expect(screen.getByText('11 of 16 on')).toBeOnTheScreen();
  });

  it('lists a small note after ₹50 on the Counter', async () => {
    await openDenominations();

    await toggleSwitch('₹10 note');
    await returnToCounter();

    const labels = screen.getAllByLabelText(/quantity$/).map(({ props }) => props['aria-label']);
    expect(labels.slice(4, 7)).toEqual([
      '₹50 note quantity',
      '₹10 note quantity',
      '₹20 coin quantity',
    ]);
  });
});

describe('a switch whose write fails', () => {
  beforeEach(async () => {
    const { denominations } = await openDenominations();
    denominations.save.mockRejectedValue(new Error('disk full'));
    await toggleSwitch('₹2000 note');
  });

  it('returns to its stored state', () => {
    expect(getSwitch('₹2000 note')).toBeChecked();
  });

  it('shows a toast', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not change the ₹2000 note/);
  });

  it('keeps the quantity', async () => {
    await returnToCounter();

    expect(getTotalBar()).toHaveTextContent(/Tallyed₹6,000/);
  });
});
