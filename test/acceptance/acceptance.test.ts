import { onlineManager } from '@tanstack/react-query';
import { screen, within } from '@testing-library/react-native';

import {
  buildEntry,
  fillField,
  getHistoryTitles,
  getTotalBar,
  MEAL_COUPON,
  MORNING_SHIFT,
  openEntry,
  openSetting,
  openTab,
  PDF_URI,
  pressButton,
  renderApp,
  restartApp,
  returnToCounter,
  saveCount,
  selectRadio,
  toggleSwitch,
  typeKeys,
} from '~test/index';

describe('1. New counter on first launch', () => {
  it('shows the active built-in rows with empty quantities', async () => {
    await renderApp();

    const fields = screen.getAllByLabelText(/quantity$/);
    expect(fields.map(({ props }) => [props['aria-label'], props.value])).toEqual([
      ...[2000, 500, 200, 100, 50].map((value) => [`₹${value} note quantity`, '']),
      ...[20, 10, 5, 2, 1].map((value) => [`₹${value} coin quantity`, '']),
    ]);
  });

  it('shows a total of ₹0, Zero Only', async () => {
    await renderApp();

    expect(getTotalBar()).toHaveTextContent(/Total ₹0Tallyed₹0Zero Only$/);
  });

  it('shows the empty History', async () => {
    await renderApp();

    await openTab('History');

    expect(screen.getByRole('heading', { name: 'No saved counts yet' })).toBeOnTheScreen();
  });
});

describe('2. Totals and words', () => {
  beforeEach(async () => {
    await renderApp();
    typeKeys('₹500 note quantity', '4');
    typeKeys('₹100 note quantity', '5');
  });

  it('shows each row total', () => {
    expect(screen.getByText('₹2,000')).toBeOnTheScreen();
    expect(screen.getByText('₹500')).toBeOnTheScreen();
  });

  it('shows the total in figures and words', () => {
    expect(getTotalBar()).toHaveTextContent(/Total ₹2,500.*Two Thousand Five Hundred Only$/);
  });
});

describe('3. Notes and coins counts', () => {
  it('counts notes and coins separately', async () => {
    await renderApp();

    typeKeys('₹200 note quantity', '3');
    typeKeys('₹10 coin quantity', '7');

    expect(getTotalBar()).toHaveTextContent(/^3 notes · 7 coinsTotal ₹670/);
  });
});

describe('4. Adjustments', () => {
  it('adds Plus and subtracts Minus', async () => {
    await renderApp({ count: { quantities: { 'note-500': 5 } } });

    typeKeys('Plus amount', '300');
    typeKeys('Minus amount', '800');

    expect(getTotalBar()).toHaveTextContent(/Total ₹2,500Tallyed₹2,000Two Thousand Only$/);
  });
});

describe('5. Save with an empty title', () => {
  it('shows an inline error and saves nothing', async () => {
    const { entries } = await renderApp({ count: { plusAmount: 1 } });
    await pressButton('Save');

    fillField('Title', '');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a title');
    expect(await entries.countAll()).toBe(0);
  });
});

describe('6. Save and history order', () => {
  async function saveTodayAndSortByOldest() {
    const services = await renderApp({ entries: [buildEntry({ title: 'From yesterday' })] });
    typeKeys('₹500 note quantity', '1');
    await saveCount();
    await pressButton('Clear');
    await openTab('History');
    await selectRadio('Oldest');
    return services;
  }

  it("lists yesterday's entry first under Oldest", async () => {
    await saveTodayAndSortByOldest();

    expect(getHistoryTitles()).toEqual(['From yesterday', 'Cash count 8 Jan 2027']);
  });

  it('keeps the order after a restart', async () => {
    await restartApp(await saveTodayAndSortByOldest());
    await openTab('History');

    expect(getHistoryTitles()).toEqual(['From yesterday', 'Cash count 8 Jan 2027']);
  });
});

describe('7. Custom denomination', () => {
  async function addCustomNote() {
    await openSetting('Denominations');
    await pressButton('Add custom');
    typeKeys('Value', '150');
    await pressButton('Add');
  }

  it('counts an added ₹150 note', async () => {
    await renderApp();
    await addCustomNote();
    await returnToCounter();

    typeKeys('₹150 note quantity', '2');

    expect(getTotalBar()).toHaveTextContent(/^2 notes · 0 coinsTotal ₹300/);
    // The row, the Custom header, Total and Tallyed.
    expect(screen.getAllByText('₹300')).toHaveLength(4);
  });

  it('refuses ₹150 a second time', async () => {
    const { denominations } = await renderApp({ denominations: [MEAL_COUPON] });

    await addCustomNote();

    expect(screen.getByRole('alert')).toHaveTextContent('₹150 is already in your list');
    expect(denominations.save).not.toHaveBeenCalled();
  });
});

describe('8. Toggle off', () => {
  it('removes the row and its amount', async () => {
    await renderApp({ count: { quantities: { 'note-2000': 1, 'note-500': 1 } } });

    await openSetting('Denominations');
    await toggleSwitch('₹2000 note');
    await returnToCounter();

    expect(screen.queryByLabelText('₹2000 note quantity')).not.toBeOnTheScreen();
    expect(getTotalBar()).toHaveTextContent(/Total ₹500Tallyed/);
  });
});

describe('9. Rename labels', () => {
  beforeEach(async () => {
    await renderApp({ entries: [MORNING_SHIFT] });
    await openSetting('Labels');
    fillField('Tallyed', 'Closing Cash');
    await pressButton('Save');
  });

  it('shows the new label on the Counter', async () => {
    await returnToCounter();

    expect(within(getTotalBar()).getByText('Closing Cash')).toBeOnTheScreen();
  });

  it('keeps the old label on a saved entry', async () => {
    await pressButton('Back');
    await openEntry('Morning shift');

    expect(screen.getAllByText('Tallyed')).toHaveLength(2);
    expect(screen.queryByText('Closing Cash')).not.toBeOnTheScreen();
  });

  it('restores all four defaults on Reset', async () => {
    ['Total', 'Plus', 'Minus'].forEach((label) => fillField(label, 'Renamed'));
    await pressButton('Save');

    await pressButton('Reset to defaults');
    await pressButton('Back');

    expect(screen.getByText('Total, Plus, Minus, Tallyed')).toBeOnTheScreen();
  });
});

describe('10. PDF receipt', () => {
  it('shares a PDF with the breakdown, counts, total and words', async () => {
    const { receipts, sharing } = await renderApp({ entries: [MORNING_SHIFT] });
    await openEntry('Morning shift');

    await pressButton('Share Tally');

    const [html] = receipts.createPdf.mock.lastCall!;
    expect(html.replace(/(\s*<[^>]+>\s*)+/g, ' ')).toContain(
      '₹500 12 ₹6,000 Notes 12 ₹6,000 ₹10 64 ₹640 Coins 64 ₹640 ' +
        'Total ₹6,640 Plus +₹300 Minus −₹800 Tallyed ₹6,140 Six Thousand One Hundred Forty Only',
    );
    expect(sharing.shareFile).toHaveBeenCalledWith(PDF_URI, 'pdf');
  });
});

describe('11. Copy', () => {
  it('copies the formatted text and confirms it', async () => {
    const { clipboard } = await renderApp({ entries: [MORNING_SHIFT] });
    await openEntry('Morning shift');

    await pressButton('Copy');

    expect(clipboard.copyText.mock.lastCall![0].split('\n')).toEqual([
      'Morning shift',
      '7 Jan 2027, 2:05 pm',
      '₹500 × 12 = ₹6,000',
      '₹10 × 64 = ₹640',
      'Notes: 12',
      'Coins: 64',
      'Total: ₹6,640',
      'Plus: ₹300',
      'Minus: ₹800',
      'Tallyed: ₹6,140',
      'Six Thousand One Hundred Forty Only',
    ]);
    expect(screen.getByRole('alert')).toHaveTextContent('Copied to clipboard');
  });
});

describe('12. Delete while offline', () => {
  beforeEach(() => onlineManager.setOnline(false));
  afterEach(() => onlineManager.setOnline(true));

  it('removes the entry and shows the empty History', async () => {
    const { entries } = await renderApp({ entries: [MORNING_SHIFT] });
    await openEntry('Morning shift');

    await pressButton('Delete');
    await pressButton('Delete');

    expect(await entries.countAll()).toBe(0);
    expect(screen.getByRole('heading', { name: 'No saved counts yet' })).toBeOnTheScreen();
  });
});
