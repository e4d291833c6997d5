import * as fc from 'fast-check';

import { completeDenominations } from '~/entity/denomination/lib/denominationList';
import { DEFAULT_SETTINGS } from '~/entity/settings';
import { BUILT_IN_DENOMINATIONS, MAX_AMOUNT, MAX_QUANTITY } from '~/shared/consts';
import type { Entry } from '~/shared/types';
import { createFakeDatabase } from '~test/fakes/fakeDatabase';
import { createFakeFiles, createInputFile } from '~test/fakes/fakeFiles';
import {
  denominationsArbitrary,
  entryArbitrary,
  settingsArbitrary,
} from '~test/fixtures/arbitraries';
import { buildCount, buildEntries, buildEntry } from '~test/fixtures/entries';
import { openSqliteServices } from '~test/support/sqlJsDatabase';

import { MAX_BACKUP_BYTES } from '../lib/backupFormat';
import { planRestore } from '../lib/planRestore';
import { readBackup } from '../lib/readBackup';
import { writeBackup } from '../lib/writeBackup';

const FRESH_INSTALL = { settings: DEFAULT_SETTINGS, denominations: BUILT_IN_DENOMINATIONS };

async function createBackupText(entries: Entry[], state = FRESH_INSTALL) {
  const files = createFakeFiles();
  await writeBackup({ ...createFakeDatabase(entries), files }, state, jest.fn());
  return files.getLastFileText();
}

async function restoreOnFreshInstall(text: string) {
  const { database, entries, denominations } = await openSqliteServices();
  const backup = await readBackup(createInputFile(text), jest.fn());
  const plan = planRestore(backup, {
    ...FRESH_INSTALL,
    updateTimes: new Map(),
    count: buildCount(),
  });
  await database.importRecords(
    { entries: plan.addedEntries, denominations: [...plan.addedRows, ...plan.switchedRows] },
    jest.fn(),
  );

  const page = await entries.listPage({ sort: 'oldest', limit: 1000, cursor: null, search: null });
  return {
    entries: new Set(page.entries),
    denominations: completeDenominations(await denominations.listAll()),
    settings: { ...DEFAULT_SETTINGS, ...plan.settings },
  };
}

describe('writeBackup', () => {
  it('is reproduced whole by a restore on a fresh install', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(entryArbitrary),
        denominationsArbitrary,
        settingsArbitrary,
        async (entries, denominations, settings) => {
          const text = await createBackupText(entries, { denominations, settings });

          expect(await restoreOnFreshInstall(text)).toEqual({
            entries: new Set(entries),
            denominations: completeDenominations(denominations),
            settings,
          });
        },
      ),
      { numRuns: 40 },
    );
  });

  it('joins several batches into one document', async () => {
    const entries = buildEntries(501);

    expect(JSON.parse(await createBackupText(entries)).entries).toEqual(entries);
  });

  it('stays under the size limit with 30,000 full entries', async () => {
    const label = 'क'.repeat(20);
    const fullEntry = buildEntry({
      title: 'क'.repeat(60),
      description: 'क'.repeat(300),
      labelsSnapshot: { total: label, plus: label, minus: label, tallyed: label },
      quantities: Object.fromEntries(BUILT_IN_DENOMINATIONS.map(({ id }) => [id, MAX_QUANTITY])),
      plusAmount: MAX_AMOUNT,
      minusAmount: MAX_AMOUNT,
      expectedAmount: MAX_AMOUNT,
    });

    const entryByteCount =
      Buffer.byteLength(await createBackupText([fullEntry])) -
      Buffer.byteLength(await createBackupText([]));

    expect(entryByteCount * 30_000).toBeLessThan(MAX_BACKUP_BYTES);
  });

  it('refuses to write a file over the restore limit', async () => {
    const files = {
      ...createFakeFiles(),
      createFile: () => ({
        uri: '',
        appendText: jest.fn(),
        getByteCount: () => MAX_BACKUP_BYTES + 1,
      }),
    };

    await expect(
      writeBackup({ ...createFakeDatabase(), files }, FRESH_INSTALL, jest.fn()),
    ).rejects.toThrow('120 MB');
  });

  it('refuses to write an entry that a restore would refuse', async () => {
    await expect(createBackupText([buildEntry({ notesCount: 9 })])).rejects.toThrow(
      'totals that do not match',
    );
  });
});
