import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import {
  advanceTime,
  createPendingPromise,
  DEFAULT_LABELS,
  fillField,
  focusField,
  getButton,
  getHistoryTitles,
  getTopLayer,
  getTotalBar,
  openTab,
  pressButton,
  renderApp,
  saveCount,
  typeKeys,
  waitUntilIdle,
} from '~test/index';

const count = { quantities: { 'note-500': 2 }, expectedAmount: 900 };

async function openSaveSheet() {
  const services = await renderApp({ count, settings: { labels: { tallyed: 'Closing' } } });
  await pressButton('Save');
  return services;
}

async function pickDateTime(mode: 'date' | 'time', timestamp: string) {
  await pressButton(new RegExp(`^${mode},`, 'i'));
  fireEvent(screen.getByLabelText(`${mode} picker`), 'change', new Date(timestamp));
}

describe('Save sheet fields', () => {
  it('saves trimmed text, the picked time, the totals and the current labels', async () => {
    const { entries } = await openSaveSheet();
    fillField('Title', '  Evening closing ');
    fillField('Description', ' \n');
    await pickDateTime('time', '2027-01-08T18:30:00+05:30');

    await pressButton('Save');

    expect(entries.create.mock.lastCall![0]).toMatchObject({
      title: 'Evening closing',
      description: null,
      countedAt: '2027-01-08T13:00:00.000Z',
      tallyedTotal: 1000,
      expectedAmount: 900,
      labelsSnapshot: { ...DEFAULT_LABELS, tallyed: 'Closing' },
    });
  });

  it('dates a count at 03:24 IST by the local day', async () => {
    jest.setSystemTime(new Date('2027-01-17T03:24:00+05:30'));

    await openSaveSheet();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Cash count 17 Jan 2027');
  });

  it('updates the default title with the picked date', async () => {
    await openSaveSheet();

    await pickDateTime('date', '2026-12-31T21:41:00+05:30');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Cash count 31 Dec 2026');
  });

  it('keeps a typed title when the date changes', async () => {
    await openSaveSheet();
    fillField('Title', 'Deposit');

    await pickDateTime('date', '2026-12-31T21:41:00+05:30');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Deposit');
  });

  it.each([
    ['Title', 60],
    ['Description', 300],
  ])('refuses a %s over %i characters', async (label, limit) => {
    await openSaveSheet();
    fillField(label, 'x'.repeat(limit + 1));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(`Use ${limit} characters or fewer`);
  });

  it('refuses a year that would not sort', async () => {
    await openSaveSheet();
    await pickDateTime('date', '+010001-01-01T00:00:00Z');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a valid date');
  });

  it('reports a picker that fails to open', async () => {
    await openSaveSheet();
    await pressButton(/^Date,/);

    fireEvent(screen.getByLabelText('date picker'), 'error');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not open the picker/);
  });

  it('keeps typed text when the sheet is closed and reopened', async () => {
    await openSaveSheet();
    fillField('Description', 'Torn note');

    await pressButton('Close');
    await pressButton('Save');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Torn note');
  });

  it('replaces the default title when typing starts', async () => {
    await openSaveSheet();
    focusField('Title');

    typeKeys('Title', 'Bank');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bank');
  });

  it('focuses the first invalid field', async () => {
    const { keyboard } = await openSaveSheet();
    fillField('Description', 'x'.repeat(301));

    await pressButton('Save');

    expect(keyboard.getFocusedLabel()).toBe('Description');
  });

  it('closes the picker when a text field is focused', async () => {
    await openSaveSheet();
    await pickDateTime('date', '2026-12-31T21:41:00+05:30');

    focusField('Description');

    expect(screen.queryByLabelText('date picker')).not.toBeOnTheScreen();
  });

  it('drops a picked date once the count is emptied', async () => {
    await openSaveSheet();
    await pickDateTime('date', '2026-03-31T21:41:00+05:30');
    await pressButton('Close');
    fillField('₹500 note quantity', '');
    fillField('₹100 note quantity', '4');

    await pressButton('Save');

    expect(getButton('Date, 8 Jan 2027')).toBeOnTheScreen();
  });

  it('stays open while the write is in progress', async () => {
    const { entries } = await openSaveSheet();
    entries.create.mockReturnValue(createPendingPromise());
    await pressButton('Save');

    await pressButton('Close');

    expect(getButton('Save')).toBeBusy();
  });

  it('defaults to the time of each opening', async () => {
    await openSaveSheet();
    await pressButton('Close');
    await advanceTime(10 * 60 * 1000);

    await pressButton('Save');

    expect(getButton('Time, 9:51 pm')).toBeOnTheScreen();
  });

  it.each([
    [40, true],
    [120, false],
  ])('after a drag of %i points on its header, is open: %s', async (distance, isOpen) => {
    await openSaveSheet();
    const header = screen.getByRole('heading', { name: 'Save this count' });

    fireEvent(header, 'responderGrant', { nativeEvent: { pageY: 300 } });
    fireEvent(header, 'responderMove', { nativeEvent: { pageY: 300 + distance } });
    fireEvent(header, 'responderRelease');
    await waitUntilIdle();

    expect(screen.queryByLabelText('Title') !== null).toBe(isOpen);
  });
});

describe('a failed save', () => {
  async function failToSave() {
    const { entries } = await openSaveSheet();
    entries.create.mockRejectedValueOnce(new Error('disk full'));
    fillField('Title', 'Deposit');
    await pressButton('Save');
    return entries;
  }

  it('shows a toast above the sheet', async () => {
    await failToSave();

    expect(getTopLayer().getByRole('alert')).toHaveTextContent(/Could not save/);
  });

  it('keeps the count and the typed text for another attempt', async () => {
    const entries = await failToSave();

    await pressButton('Save');

    expect(entries.create).toHaveBeenNthCalledWith(
      2,
      expect.objectContaining({ title: 'Deposit', tallyedTotal: 1000 }),
    );
  });
});

describe('a successful save', () => {
  it('saves once on a double tap', async () => {
    const { entries } = await openSaveSheet();
    const button = getButton('Save');

    act(() => [1, 2].forEach(() => fireEvent.press(button)));
    await waitUntilIdle();

    expect(await entries.countAll()).toBe(1);
  });

  it("asks whether to clear in the sheet's own modal", async () => {
    await openSaveSheet();
    const getOpenModals = () =>
      screen
        .UNSAFE_getAllByType(Modal)
        .filter(({ props }) => props.visible)
        .map(({ instance }) => instance);
    const [sheetModal] = getOpenModals();

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Clear the counter?' })).toBeOnTheScreen();
    expect(getOpenModals().map((modal) => modal === sheetModal)).toEqual([true]);
  });

  it.each([
    ['Clear', /Closing₹0/],
    ['Keep', /Closing₹1,000/],
  ])('applies the answer %s', async (answer, expected) => {
    await openSaveSheet();
    await pressButton('Save');

    await pressButton(answer);

    expect(getTotalBar()).toHaveTextContent(expected);
  });

  it('keeps its toast visible after the prompt closes', async () => {
    await openSaveSheet();
    await pressButton('Save');

    await pressButton('Keep');

    expect(screen.getByRole('alert')).toHaveTextContent('Saved to History');
  });

  it('starts the next save from the default title', async () => {
    await openSaveSheet();
    fillField('Title', 'Deposit');
    await pressButton('Save');
    await pressButton('Keep');

    await pressButton('Save');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Cash count 8 Jan 2027');
  });

  it('appears in a History that was already open', async () => {
    await renderApp();
    await openTab('History');
    await pressButton('Go to Counter');
    typeKeys('Plus amount', '5');
    await saveCount();
    await pressButton('Clear');

    await openTab('History');

    expect(getHistoryTitles()).toEqual(['Cash count 8 Jan 2027']);
  });
});
