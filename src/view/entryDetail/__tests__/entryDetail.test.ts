import { screen } from '@testing-library/react-native';

import {
  buildEntry,
  createPendingPromise,
  type FakeServices,
  getHistoryTitles,
  openEntry,
  pressButton,
  renderApp,
} from '~test/index';

const PETTY_CASH = buildEntry({
  title: 'Petty cash',
  description: 'Tea & <snacks>',
  quantities: { 'coin-5': 8, 'note-150': 2 },
  minusAmount: 1500,
  expectedAmount: 0,
});

let services: FakeServices;

beforeEach(async () => {
  services = await renderApp({ entries: [PETTY_CASH] });
});

describe('Entry detail', () => {
  it('labels each line for a screen reader, custom names included', async () => {
    await openEntry('Petty cash');

    expect(screen.getAllByRole('group').map(({ props }) => props['aria-label'])).toEqual([
      '₹5 coin × 8 = ₹40',
      '₹150 note, Meal coupon × 2 = ₹300',
    ]);
  });

  it.each([
    ['date', 'Thu, 7 Jan 2027, 2:05 pm'],
    ['counts', '2 notes · 8 coins'],
    ['adjustment', '−₹1,500'],
    ['words', 'Minus One Thousand One Hundred Sixty Only'],
    ['comparison', 'Short by ₹1,160'],
    ['description', 'Tea & <snacks>'],
  ])('shows the %s', async (_name, text) => {
    await openEntry('Petty cash');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('names the kinds of a value that occurs as both', async () => {
    services.entries.findById.mockResolvedValue(
      buildEntry({ quantities: { 'note-20': 2, 'coin-20': 3 } }),
    );

    await openEntry('Petty cash');

    expect(screen.getByText('note × 2')).toBeOnTheScreen();
    expect(screen.getByText('coin × 3')).toBeOnTheScreen();
  });

  it('shows no edit time for an entry that was never edited', async () => {
    await openEntry('Petty cash');

    expect(screen.queryByText(/Last edited/)).not.toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    services.entries.findById.mockReturnValue(createPendingPromise());

    await openEntry('Petty cash');

    expect(screen.getByRole('progressbar', { name: 'Loading this count' })).toBeOnTheScreen();
  });

  it('offers a Retry after a failed read', async () => {
    services.entries.findById.mockRejectedValueOnce(new Error('I/O error'));
    await openEntry('Petty cash');

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Petty cash' })).toBeOnTheScreen();
  });

  it('leads back to History when the entry does not exist', async () => {
    services.entries.findById.mockResolvedValue(null);
    await openEntry('Petty cash');

    await pressButton('Go to History');

    expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
  });

  it('reports a failed copy', async () => {
    services.clipboard.copyText.mockRejectedValue(new Error('unavailable'));
    await openEntry('Petty cash');

    await pressButton('Copy');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not copy/);
  });
});

describe('Delete', () => {
  beforeEach(async () => {
    await openEntry('Petty cash');
    await pressButton('Delete');
  });

  it('names the entry and its amount', () => {
    expect(screen.getByText(/“Petty cash” \(−₹1,160\)/)).toBeOnTheScreen();
  });

  it('keeps the entry on Keep', async () => {
    await pressButton('Keep');
    await pressButton('Back');

    expect(getHistoryTitles()).toEqual(['Petty cash']);
  });

  it('reports a failure and stays on the entry', async () => {
    services.entries.delete.mockRejectedValue(new Error('I/O error'));

    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not delete/);
    expect(screen.getByRole('heading', { name: 'Petty cash' })).toBeOnTheScreen();
  });
});
