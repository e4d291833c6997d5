import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  advanceTime,
  buildEntries,
  buildEntry,
  createPendingPromise,
  fillField,
  getHistoryCards,
  getHistoryTitles,
  MORNING_SHIFT,
  openTab,
  pressAndroidBack,
  pressButton,
  renderApp,
  selectRadio,
  waitUntilIdle,
} from '~test/index';

async function openHistory(entries = buildEntries(2)) {
  const services = await renderApp({ entries });
  await openTab('History');
  return services;
}

/** Each item measures 100 points in Jest. */
async function scrollToItem(index: number) {
  fireEvent.scroll(getHistoryCards()[0]!, {
    nativeEvent: { contentOffset: { x: 0, y: index * 100 } },
  });
  await waitUntilIdle();
}

async function searchFor(text: string) {
  await pressButton('Search');
  fillField('Search', text);
  await waitUntilIdle();
}

describe('History cards', () => {
  it('shows the title, amount, date, label and breakdown', async () => {
    await openHistory([MORNING_SHIFT]);

    expect(getHistoryCards()[0]).toHaveTextContent(
      'Morning shift₹6,140Yesterday, 2:05 pmTallyed500 × 12, 10 × 64',
    );
  });

  it('shows the comparison with the expected amount', async () => {
    await openHistory([buildEntry({ expectedAmount: 694 })]);

    expect(getHistoryCards()[0]).toHaveTextContent(/Expected ₹694Short by ₹194$/);
  });

  it('describes an entry that has only adjustments', async () => {
    await openHistory([buildEntry({ quantities: {}, minusAmount: 5 })]);

    expect(getHistoryCards()[0]).toHaveTextContent(/−₹5.*No notes or coins/);
  });

  it('groups by local month', async () => {
    await openHistory([
      buildEntry({ countedAt: '2026-12-31T18:30:00.000Z' }),
      buildEntry({ countedAt: '2026-12-31T18:29:00.000Z' }),
      buildEntry({ countedAt: '2026-12-01T00:00:00.000Z' }),
    ]);

    const headers = screen.getAllByRole('heading', { name: /\d{4}/ });
    expect(headers.map(({ props }) => props.children)).toEqual(['January 2027', 'December 2026']);
  });

  it('turns Today into Yesterday at midnight', async () => {
    jest.setSystemTime(new Date('2027-01-07T23:59:00+05:30'));
    await openHistory([MORNING_SHIFT]);
    expect(getHistoryCards()[0]).toHaveTextContent(/Today/);

    await advanceTime(60_000);

    expect(getHistoryCards()[0]).toHaveTextContent(/Yesterday/);
  });
});

describe('History loading', () => {
  it('shows a skeleton until the first query returns', async () => {
    const { entries } = await renderApp();
    entries.listPage.mockReturnValue(createPendingPromise());

    await openTab('History');

    expect(screen.getByRole('progressbar', { name: 'Loading saved counts' })).toBeOnTheScreen();
  });

  it('offers a Retry after a failed read', async () => {
    const { entries } = await renderApp({ entries: [MORNING_SHIFT] });
    entries.listPage.mockRejectedValueOnce(new Error('I/O error'));
    await openTab('History');

    await pressButton('Retry');

    expect(getHistoryTitles()).toEqual(['Morning shift']);
  });

  it('loads the next page near the end of the list', async () => {
    await openHistory(buildEntries(33));

    await scrollToItem(25);
    await scrollToItem(28);

    expect(getHistoryTitles().at(-1)).toBe('Entry 1');
  });

  it('keeps the list and offers a Retry when a later page fails', async () => {
    const { entries } = await openHistory(buildEntries(33));
    entries.listPage.mockRejectedValueOnce(new Error('I/O error'));
    await scrollToItem(25);
    expect(getHistoryTitles().at(-1)).toBe('Entry 4');

    await pressButton('Retry');
    await scrollToItem(28);

    expect(getHistoryTitles().at(-1)).toBe('Entry 1');
  });
});

describe('History sort', () => {
  it('starts with the latest', async () => {
    await openHistory();

    expect(getHistoryTitles()).toEqual(['Entry 2', 'Entry 1']);
  });

  it('keeps the cards on screen while the other order loads', async () => {
    const { entries } = await openHistory();
    entries.listPage.mockReturnValue(createPendingPromise());

    await selectRadio('Oldest');

    expect(getHistoryCards()).toHaveLength(2);
  });

  it('scrolls to the top', async () => {
    await openHistory(buildEntries(20));
    await scrollToItem(10);
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await selectRadio('Oldest');

    expect(scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ y: 0 }));
  });

  it('applies an order that cannot be stored, and says so', async () => {
    const { settings } = await openHistory();
    settings.write.mockRejectedValue(new Error('disk full'));

    await selectRadio('Oldest');

    expect(getHistoryTitles()).toEqual(['Entry 1', 'Entry 2']);
    expect(screen.getByRole('alert')).toHaveTextContent(/Could not remember this order/);
  });
});

describe('History search', () => {
  it.each(['MORNING ', 'milk', '6140', '₹6,140'])('finds an entry by %j', async (text) => {
    await openHistory([MORNING_SHIFT, buildEntry()]);

    await searchFor(text);

    expect(getHistoryTitles()).toEqual(['Morning shift']);
  });

  it('has its own no-results state', async () => {
    await openHistory();

    await searchFor('rent');

    expect(screen.getByRole('heading', { name: 'No matching counts' })).toBeOnTheScreen();
  });

  it('never shows the empty state while a cleared search reloads', async () => {
    const { entries } = await openHistory();
    await searchFor('rent');
    entries.listPage.mockReturnValue(createPendingPromise());

    await pressButton('Clear search');

    expect(screen.getByRole('progressbar', { name: 'Loading saved counts' })).toBeOnTheScreen();
  });

  it('closes on Android Back', async () => {
    await openHistory();
    await searchFor('rent');

    await pressAndroidBack();

    expect(getHistoryCards()).toHaveLength(2);
  });
});
