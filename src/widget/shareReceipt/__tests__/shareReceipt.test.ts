import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createPendingPromise,
  type FakeServices,
  fillField,
  getButton,
  MORNING_SHIFT,
  openEntry,
  pressButton,
  renderApp,
} from '~test/index';

describe('Share Tally', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderApp({
      entries: [MORNING_SHIFT],
      count: { quantities: { 'note-500': 2 } },
      settings: { labels: { tallyed: 'Closing Cash' } },
    });
  });

  it('shares the current count under the current labels', async () => {
    await pressButton('Share Tally');

    expect(services.receipts.createPdf.mock.lastCall![0]).toMatch(/Closing Cash.*₹1,000/);
  });

  it('does not save the count', async () => {
    await pressButton('Share Tally');

    expect(services.entries.create).not.toHaveBeenCalled();
  });

  it('names the file after the entry and its date', async () => {
    await openEntry('Morning shift');

    await pressButton('Share Tally');

    expect(services.receipts.createPdf.mock.lastCall![1]).toBe(
      'Ginti-Morning-shift-2027-01-07.pdf',
    );
  });

  it("shares an edit in progress under the entry's title", async () => {
    await openEntry('Morning shift');
    await pressButton('Edit');
    fillField('Plus amount', '');

    await pressButton('Share Tally');

    expect(services.receipts.createPdf.mock.lastCall![0]).toMatch(/Morning shift[^]*₹5,840/);
  });

  it('shows progress while the PDF is built', async () => {
    services.receipts.createPdf.mockReturnValue(createPendingPromise());

    await pressButton('Share Tally');

    expect(getButton('Share Tally')).toBeBusy();
  });

  it('ignores a second tap while the share sheet is open', async () => {
    services.sharing.shareFile.mockReturnValue(createPendingPromise());

    await pressButton('Share Tally');
    await pressButton('Share Tally');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  it('reports a build that times out', async () => {
    services.receipts.createPdf.mockReturnValue(createPendingPromise());
    await pressButton('Share Tally');

    await advanceTime(20_000);

    expect(screen.getByRole('alert')).toHaveTextContent('Could not create receipt');
  });

  it('retries a failed build with the count as it is by then', async () => {
    services.receipts.createPdf.mockRejectedValueOnce(new Error('renderer crashed'));
    await pressButton('Share Tally');
    fillField('₹500 note quantity', '3');

    await pressButton('Retry');

    expect(services.receipts.createPdf.mock.lastCall![0]).toContain('₹1,500');
  });

  it('does not retry once the count has been emptied', async () => {
    services.receipts.createPdf.mockRejectedValueOnce(new Error('renderer crashed'));
    await pressButton('Share Tally');
    fillField('₹500 note quantity', '');

    await pressButton('Retry');

    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  it('reports a failed share', async () => {
    services.sharing.shareFile.mockRejectedValue(new Error('no activity'));

    await pressButton('Share Tally');

    expect(screen.getByRole('alert')).toHaveTextContent('No app available to share');
  });

  it('shows no message when the share sheet closes', async () => {
    await pressButton('Share Tally');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
