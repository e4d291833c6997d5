import { screen } from '@testing-library/react-native';

import {
  buildEntry,
  fillField,
  getButton,
  getHistoryCards,
  getTotalBar,
  type InitialData,
  MEAL_COUPON,
  MORNING_SHIFT,
  openEntry,
  openSetting,
  openTab,
  pressAndroidBack,
  pressButton,
  renderApp,
  restartApp,
  saveCount,
} from '~test/index';

async function startEditing(data: InitialData = {}) {
  const services = await renderApp({ entries: [MORNING_SHIFT], count: { plusAmount: 7 }, ...data });
  await openEntry('Morning shift');
  await pressButton('Edit');
  return services;
}

describe('edit mode', () => {
  it('loads the entry under an Editing banner', async () => {
    await startEditing();

    expect(screen.getByRole('heading', { name: 'Editing' })).toHaveTextContent(/Morning shift/);
    expect(getTotalBar()).toHaveTextContent(/Total ₹6,640Tallyed₹6,140/);
  });

  it('keeps the row of a denomination that is switched off', async () => {
    await startEditing({
      entries: [buildEntry({ title: 'Morning shift', quantities: { 'note-75': 2 } })],
    });

    expect(screen.getByLabelText('₹75 note quantity')).toHaveDisplayValue('2');
  });

  it('survives a restart', async () => {
    const services = await startEditing();
    fillField('₹500 note quantity', '13');

    await restartApp(services);

    expect(getTotalBar()).toHaveTextContent(/Tallyed₹6,640/);
  });

  it('keeps a typed title across a restart', async () => {
    const services = await startEditing();
    await pressButton('Save');
    fillField('Title', 'Renamed');

    await restartApp(services);
    await pressButton('Save');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Renamed');
  });

  it('brings the unfinished count back when it ends, even after a restart', async () => {
    await restartApp(await startEditing());

    await openTab('Settings');
    await openTab('Counter');

    expect(getTotalBar()).toHaveTextContent(/Seven Only/);
  });
});

describe('saving an edit', () => {
  it("opens the sheet with the entry's details", async () => {
    await startEditing();

    await pressButton('Save');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Morning shift');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Paid the milk supplier.');
    expect(getButton('Date, 7 Jan 2027')).toBeOnTheScreen();
  });

  it('updates the same entry, keeps createdAt and snapshots the current labels', async () => {
    const { entries } = await startEditing({ settings: { labels: { tallyed: 'Closing' } } });
    fillField('₹500 note quantity', '13');
    fillField('Expected amount', '6000');

    await saveCount();

    expect(await entries.findById(MORNING_SHIFT.id)).toMatchObject({
      tallyedTotal: 6640,
      expectedAmount: 6000,
      createdAt: MORNING_SHIFT.createdAt,
      labelsSnapshot: { tallyed: 'Closing' },
    });
  });

  it('shows the updated entry', async () => {
    await startEditing();

    await saveCount();

    expect(screen.getByText('Last edited 8 Jan 2027, 9:41 pm')).toBeOnTheScreen();
  });

  it('leaves the updated History behind the entry', async () => {
    await startEditing();
    fillField('₹500 note quantity', '13');
    await saveCount();

    await pressButton('Back');

    expect(getHistoryCards()[0]).toHaveTextContent(/₹6,640/);
  });

  it('keeps the total of a custom ₹150 note that has been deleted', async () => {
    const entry = buildEntry({ title: 'Coupons', quantities: { 'note-150': 2 } });
    const { entries } = await renderApp({ entries: [entry], denominations: [MEAL_COUPON] });
    await openSetting('Denominations');
    await pressButton('Delete ₹150 note');
    await pressButton('Delete');
    await pressButton('Back');

    await openEntry('Coupons');
    await pressButton('Edit');
    await saveCount();

    expect(entries.update.mock.lastCall![0]).toMatchObject({
      tallyedTotal: 300,
      lines: entry.lines,
    });
  });
});

describe.each([
  ['Cancel', () => pressButton('Cancel'), 'Saved count'],
  ['Android Back', pressAndroidBack, 'Saved count'],
  ['another tab', () => openTab('Settings'), 'Settings'],
])('leaving edit mode by %s', (_name, leaveEditMode, destination) => {
  it('leaves at once when the changes have been undone', async () => {
    await startEditing();
    fillField('₹200 note quantity', '1');
    fillField('₹200 note quantity', '');

    await leaveEditMode();

    expect(screen.getByRole('heading', { name: destination })).toBeOnTheScreen();
  });

  it('leaves on Discard', async () => {
    await startEditing();
    fillField('₹500 note quantity', '13');

    await leaveEditMode();
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: destination })).toBeOnTheScreen();
  });

  it('continues editing on Keep', async () => {
    await startEditing();
    fillField('₹500 note quantity', '13');

    await leaveEditMode();
    await pressButton('Keep');

    expect(screen.getByLabelText('₹500 note quantity')).toHaveDisplayValue('13');
  });

  it('asks about a title that was typed but not saved', async () => {
    await startEditing();
    await pressButton('Save');
    fillField('Title', 'Renamed');
    await pressButton('Close');

    await leaveEditMode();

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});
