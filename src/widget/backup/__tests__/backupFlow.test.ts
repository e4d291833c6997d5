import { screen } from '@testing-library/react-native';

import BACKUP from '~test/fixtures/backup-v1.json';
import {
  buildCustom,
  buildEntry,
  createInputFile,
  createPendingPromise,
  getButton,
  getHistoryTitles,
  getTotalBar,
  type InitialData,
  openSetting,
  openTab,
  pressButton,
  renderApp,
  returnToCounter,
} from '~test/index';

async function openBackupScreen(
  data: InitialData = { entries: [buildEntry({ countedAt: '2027-01-01T00:00:00.000Z' })] },
) {
  const services = await renderApp(data);
  services.files.pickFile.mockResolvedValue(createInputFile(JSON.stringify(BACKUP)));
  await openSetting('Backup and export');
  return services;
}

async function restoreBackup() {
  await pressButton('Restore');
  await pressButton('Restore');
}

const getHeading = (name: string) => screen.getByRole('heading', { name });

describe.each([
  ['Back up', 'Ginti-backup-2027-01-08.json', 'json'],
  ['Export CSV', 'Ginti-counts-2027-01-08.csv', 'csv'],
])('%s', (action, fileName, fileType) => {
  it('shares a file named with the date', async () => {
    const { sharing } = await openBackupScreen();

    await pressButton(action);

    expect(sharing.shareFile).toHaveBeenCalledWith(`file:///cache/${fileName}`, fileType);
  });

  it('returns to the menu with a toast when sharing fails', async () => {
    const { sharing } = await openBackupScreen();
    sharing.shareFile.mockRejectedValue(new Error('no activity'));

    await pressButton(action);

    expect(screen.getByRole('alert')).toHaveTextContent('No app available to share');
    expect(getButton(action)).toBeOnTheScreen();
  });

  it('shares no partial file when a read fails', async () => {
    const { entries, sharing } = await openBackupScreen();
    entries.listPage.mockRejectedValue(new Error('I/O error'));

    await pressButton(action);

    expect(screen.getByRole('heading', { name: /Could not create/ })).toBeOnTheScreen();
    expect(sharing.shareFile).not.toHaveBeenCalled();
  });
});

describe('the Backup menu', () => {
  it('disables Export CSV when there is no entry', async () => {
    await openBackupScreen({});

    expect(getButton('Export CSV')).toBeDisabled();
  });
});

describe('Restore', () => {
  it('previews every change', async () => {
    await openBackupScreen();

    await pressButton('Restore');

    expect(
      screen.getAllByText(/^(Add|Update|Switch|Replace) /).map(({ props }) => props.children),
    ).toEqual([
      'Add 2 counts',
      'Add 1 custom denomination',
      'Switch 2 denominations',
      'Replace default settings',
    ]);
  });

  it.each(['Cancel', 'Back'])('writes nothing on %s', async (name) => {
    const { database } = await openBackupScreen();
    await pressButton('Restore');

    await pressButton(name);

    expect(getButton('Back up')).toBeOnTheScreen();
    expect(database.importRecords).not.toHaveBeenCalled();
  });

  it('stays on the menu when the picker is cancelled', async () => {
    const { files } = await openBackupScreen();
    files.pickFile.mockResolvedValue(null);

    await pressButton('Restore');

    expect(getButton('Back up')).toBeOnTheScreen();
  });

  it('merges the entries into History', async () => {
    await openBackupScreen();

    await restoreBackup();
    await pressButton('Done');
    await pressButton('Back');
    await openTab('History');

    expect(getHistoryTitles()).toEqual(['शाम का गल्ला', 'Morning shift', 'Drawer']);
  });

  it('applies labels and keeps the count in progress', async () => {
    await openBackupScreen({ count: { quantities: { 'note-2000': 1 } } });

    await restoreBackup();
    await pressButton('Done');
    await returnToCounter();

    expect(getTotalBar()).toHaveTextContent(/Closing Cash₹2,000/);
  });

  it('has nothing to do the second time', async () => {
    await openBackupScreen();
    await restoreBackup();
    await pressButton('Done');

    await pressButton('Restore');

    expect(getHeading('Nothing to restore')).toBeOnTheScreen();
  });

  it('says which custom denominations exceed the limit', async () => {
    await openBackupScreen({
      denominations: Array.from({ length: 50 }, (_, index) =>
        buildCustom(301 + index, { isActive: false }),
      ),
    });

    await pressButton('Restore');

    expect(screen.getByText(/^1 custom denomination will not be added/)).toBeOnTheScreen();
  });

  it('shows progress and cannot be left while it writes', async () => {
    const { database } = await openBackupScreen();
    database.importRecords.mockImplementation((_records, onProgress) => {
      onProgress(0.5);
      return createPendingPromise();
    });
    await restoreBackup();

    await pressButton('Back');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  it('names the cause of a refused file', async () => {
    const { files } = await openBackupScreen();
    files.pickFile.mockResolvedValue(createInputFile('%PDF-1.7'));

    await pressButton('Restore');

    expect(screen.getByText(/^This file is a PDF/)).toBeOnTheScreen();
  });

  it('writes no setting when the database write fails', async () => {
    const { database, settings } = await openBackupScreen();
    database.importRecords.mockRejectedValue(new Error('disk full'));

    await restoreBackup();

    expect(getHeading('Could not restore the backup')).toBeOnTheScreen();
    expect(settings.write).not.toHaveBeenCalled();
  });

  it('says that only the settings failed', async () => {
    const { settings } = await openBackupScreen();
    settings.write.mockRejectedValue(new Error('disk full'));

    await restoreBackup();

    expect(getHeading('Could not restore the settings')).toBeOnTheScreen();
  });
});
