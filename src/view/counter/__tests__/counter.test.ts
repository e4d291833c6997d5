import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { SEED_DENOMINATIONS } from '~/shared/consts';
import {
  advanceTime,
  buildCustom,
  fillField,
  getButton,
  getTotalBar,
  pressButton,
  renderApp,
  restartApp,
  typeKeys,
  waitUntilIdle,
} from '~test/index';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

describe('Counter rows', () => {
  it('lists custom rows last, by descending value', async () => {
    await renderApp({ denominations: [buildCustom(150), buildCustom(3000, { kind: 'coin' })] });

    const labels = screen.getAllByLabelText(/quantity$/).map(({ props }) => props['aria-label']);

    expect(labels.slice(-3)).toEqual([
      '₹1 coin quantity',
      '₹3000 coin quantity',
      '₹150 note quantity',
    ]);
  });

  it("shows each section's subtotal", async () => {
    await renderApp({
      count: { quantities: { 'note-500': 1, 'note-50': 1, 'coin-5': 1, 'coin-2': 1 } },
    });

    expect(screen.getByText('₹550')).toBeOnTheScreen();
    expect(screen.getByText('₹7')).toBeOnTheScreen();
  });

  it('describes the adjustments with the current Total label', async () => {
    await renderApp({ settings: { labels: { total: 'Cash' } } });

    expect(screen.getByText('Added to Cash')).toBeOnTheScreen();
    expect(screen.getByText('Taken off Cash')).toBeOnTheScreen();
  });

  it('leads to Denominations when none is active', async () => {
    await renderApp({
      denominations: SEED_DENOMINATIONS.map((row) => ({ ...row, isActive: false })),
    });

    await pressButton('Choose denominations');

    expect(screen.getByRole('heading', { name: 'Denominations' })).toBeOnTheScreen();
  });
});

describe('total bar', () => {
  it('shows a negative total with a minus sign and "Minus"', async () => {
    await renderApp({ count: { minusAmount: 1160 } });

    expect(getTotalBar()).toHaveTextContent(/−₹1,160Minus One Thousand One Hundred Sixty Only$/);
  });

  it.each(['Save', 'Share Tally', 'Clear'])('disables %s when nothing is entered', async (name) => {
    await renderApp();

    expect(getButton(name)).toBeDisabled();
  });

  it('enables Save when the inputs cancel out', async () => {
    await renderApp({ count: { plusAmount: 5, minusAmount: 5 } });

    expect(getButton('Save')).toBeEnabled();
  });

  it('announces only the last amount of fast typing', async () => {
    await renderApp();

    typeKeys('₹500 note quantity', '124');
    await advanceTime(1000);

    expect(announce.mock.calls).toEqual([['Tallyed ₹62,000']]);
  });
});

describe('expected amount', () => {
  it.each([
    ['694', 'Short by ₹194'],
    ['450', 'Excess of ₹50'],
    ['500', 'Matches'],
    ['0', 'Excess of ₹500'],
  ])('compares an expected ₹%s with ₹500 as "%s"', async (keys, expected) => {
    await renderApp({ count: { quantities: { 'note-500': 1 } } });

    typeKeys('Expected amount', keys);

    expect(getTotalBar()).toHaveTextContent(
      `Tallyed₹500Five Hundred OnlyExpected ₹${keys}${expected}`,
      { exact: false },
    );
  });

  it('shows no comparison once the field is emptied', async () => {
    await renderApp({ count: { expectedAmount: 0 } });

    fillField('Expected amount', '₹');

    expect(getTotalBar()).not.toHaveTextContent(/Expected/);
  });

  it('does not enable Save alone', async () => {
    await renderApp({ count: { expectedAmount: 500 } });

    expect(getButton('Save')).toBeDisabled();
  });
});

describe('Clear', () => {
  const count = { quantities: { 'note-500': 1 }, plusAmount: 2, minusAmount: 1, expectedAmount: 9 };

  it('empties every input once confirmed', async () => {
    await renderApp({ count });

    await pressButton('Clear');
    await pressButton('Clear');

    expect(getTotalBar()).toHaveTextContent('0 notes · 0 coinsTotal ₹0Tallyed₹0Zero Only');
  });

  it('scrolls back to the first row', async () => {
    await renderApp({ count });
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await pressButton('Clear');
    await pressButton('Clear');

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  });

  it('changes nothing on Keep', async () => {
    await renderApp({ count });

    await pressButton('Clear');
    await pressButton('Keep');

    expect(getTotalBar()).toHaveTextContent(/Tallyed₹501/);
  });
});

describe('draft', () => {
  it.each([
    ['₹500 note quantity', '12'],
    ['Plus amount', '₹12'],
    ['Minus amount', '₹12'],
    ['Expected amount', '₹12'],
  ])('keeps %s across a restart straight after a keystroke', async (label, expected) => {
    const services = await renderApp();

    typeKeys(label, '12');
    await restartApp(services);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(expected);
  });

  it('reports a run of failed writes once', async () => {
    const { settings } = await renderApp();
    settings.write.mockRejectedValue(new Error('disk full'));

    typeKeys('₹500 note quantity', '124');
    await waitUntilIdle();

    expect(announce.mock.calls).toEqual([[expect.stringContaining('This count may be lost')]]);
  });
});
