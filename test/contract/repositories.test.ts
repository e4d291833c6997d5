import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { settingsRepository } from '~/infrastructure/asyncStorage/settingsRepository';
import type { DatabaseServices, EntryRepository } from '~/shared/services';
import type { Entry, EntryPageRequest } from '~/shared/types';

import { createFakeDatabase } from '../fakes/fakeDatabase';
import { createFakeSettings } from '../fakes/fakeSettings';
import {
  buildCustom,
  buildEntries,
  buildEntry,
  DEFAULT_LABELS,
  MEAL_COUPON,
  MORNING_SHIFT,
} from '../fixtures/entries';
import { openSqliteServices } from '../support/sqlJsDatabase';

async function listAllTitles(repository: EntryRepository, options: Partial<EntryPageRequest>) {
  const titles: string[] = [];
  let cursor = null;
  do {
    const page = await repository.listPage({
      sort: 'oldest',
      limit: 2,
      search: null,
      ...options,
      cursor,
    });
    titles.push(...page.entries.map((entry) => entry.title));
    cursor = page.nextCursor;
  } while (cursor);
  return titles;
}

describe.each([
  ['the fake database', async () => createFakeDatabase()],
  ['SQLite', openSqliteServices],
])('%s', (_name, openServices) => {
  let services: DatabaseServices;

  const importEntries = (entries: Entry[]) =>
    services.database.importRecords({ entries, denominations: [] }, jest.fn());

  beforeEach(async () => {
    services = await openServices();
  });

  describe('denominations', () => {
    it('seeds thirteen rows', async () => {
      expect(await services.denominations.listAll()).toHaveLength(13);
    });

    it('seeds only ₹5000, ₹1000 and ₹75 as inactive', async () => {
      const rows = await services.denominations.listAll();

      expect(rows.filter((row) => !row.isActive).map((row) => row.value)).toEqual([5000, 1000, 75]);
    });

    it('replaces a row whose id changed', async () => {
      const changed = buildCustom(175, { kind: 'coin', isActive: false });
      await services.denominations.save(MEAL_COUPON, MEAL_COUPON.id);

      await services.denominations.save(changed, MEAL_COUPON.id);

      expect((await services.denominations.listAll()).filter((row) => row.isCustom)).toEqual([
        changed,
      ]);
    });

    it('deletes a row', async () => {
      await services.denominations.save(MEAL_COUPON, MEAL_COUPON.id);

      await services.denominations.delete(MEAL_COUPON.id);

      expect(await services.denominations.listAll()).toHaveLength(13);
    });
  });

  describe('entry writes', () => {
    it.each([
      ['lines', MORNING_SHIFT],
      ['no lines', buildEntry({ quantities: {}, minusAmount: 5, expectedAmount: 0 })],
      [
        'SQL and emoji in its text',
        buildEntry({ title: `'); DROP TABLE entries;-- 💰`, description: '1' }),
      ],
      [
        'a total above 2^32',
        buildEntry({ faces: [buildCustom(100_000)], quantities: { 'note-100000': 99_999 } }),
      ],
    ])('round-trips an entry with %s', async (_case, entry) => {
      await services.entries.create(entry);

      expect(await services.entries.findById(entry.id)).toEqual(entry);
    });

    it('rejects creating an existing id', async () => {
      await services.entries.create(MORNING_SHIFT);

      await expect(services.entries.create(MORNING_SHIFT)).rejects.toThrow('UNIQUE');
    });

    it('replaces every line on update', async () => {
      const updated = buildEntry({ id: MORNING_SHIFT.id, quantities: { 'note-150': 2 } });
      await services.entries.create(MORNING_SHIFT);

      await services.entries.update(updated);

      expect(await services.entries.findById(updated.id)).toEqual(updated);
    });

    it('rejects updating a missing id', async () => {
      await expect(services.entries.update(MORNING_SHIFT)).rejects.toThrow('No entry has id');
    });

    it('deletes only the given entry', async () => {
      await importEntries([MORNING_SHIFT, buildEntry({ title: 'Other' })]);

      await services.entries.delete(MORNING_SHIFT.id);

      expect(await listAllTitles(services.entries, {})).toEqual(['Other']);
    });

    it('replaces an entry with the same id on import', async () => {
      const updatedAt = '2027-02-01T00:00:00.000Z';
      await services.entries.create(MORNING_SHIFT);

      await importEntries([{ ...MORNING_SHIFT, updatedAt }]);

      expect(await services.entries.listUpdateTimes()).toEqual(
        new Map([[MORNING_SHIFT.id, updatedAt]]),
      );
    });
  });

  describe('entry reads', () => {
    it('returns null for a missing id', async () => {
      expect(await services.entries.findById('missing')).toBeNull();
    });

    it('counts the entries', async () => {
      await importEntries(buildEntries(3));

      expect(await services.entries.countAll()).toBe(3);
    });

    it('lists each face once, notes first', async () => {
      await importEntries([
        MORNING_SHIFT,
        buildEntry({ quantities: { 'note-500': 1, 'note-5': 1 } }),
      ]);

      expect(await services.entries.listFaces()).toEqual([
        { value: 500, kind: 'note' },
        { value: 5, kind: 'note' },
        { value: 10, kind: 'coin' },
      ]);
    });

    it('has no cursor after a last page that is exactly full', async () => {
      await importEntries(buildEntries(2));

      const page = await services.entries.listPage({
        sort: 'latest',
        limit: 2,
        cursor: null,
        search: null,
      });

      expect(page.nextCursor).toBeNull();
    });

    it('pages by countedAt, createdAt and id in both directions, even with equal timestamps', async () => {
      const timestamp = fc.nat(2).map((offset) => new Date(offset).toISOString());
      const sortKey = fc.record({ countedAt: timestamp, createdAt: timestamp, id: fc.uuid() });
      const sortKeys = fc.uniqueArray(sortKey, {
        selector: ({ id }) => id,
        maxLength: 20,
        size: 'max',
      });

      await fc.assert(
        fc.asyncProperty(sortKeys, fc.integer({ min: 1, max: 6 }), async (keys, limit) => {
          services = await openServices();
          await importEntries(keys.map((key) => buildEntry({ ...key, title: key.id })));
          const expected = keys
            .map((key) => [key.countedAt, key.createdAt, key.id])
            .sort()
            .map(([, , id]) => id);

          expect(await listAllTitles(services.entries, { sort: 'oldest', limit })).toEqual(
            expected,
          );
          expect(await listAllTitles(services.entries, { sort: 'latest', limit })).toEqual(
            expected.toReversed(),
          );
        }),
        { numRuns: 40 },
      );
    });
  });

  describe('search', () => {
    const TITLES = [
      'EVENING Café',
      'शाम का गल्ला',
      '50% off',
      'a_b',
      `it's "ok"`,
      'a*b',
      'why?',
      '[x^-]',
      'a\\b',
    ];

    it.each([
      ['evening', 'EVENING Café'],
      ['CAFÉ', 'EVENING Café'],
      ['गल्ला', 'शाम का गल्ला'],
      ['%', '50% off'],
      ['_', 'a_b'],
      [`'s "`, `it's "ok"`],
      ['*', 'a*b'],
      ['?', 'why?'],
      ['[X^-]', '[x^-]'],
      ['\\', 'a\\b'],
    ])('finds %j only in the title %j', async (text, expected) => {
      await importEntries(TITLES.map((title) => buildEntry({ title })));

      expect(await listAllTitles(services.entries, { search: { text, amount: null } })).toEqual([
        expected,
      ]);
    });

    it('finds exactly the entries whose title or description contains the text', async () => {
      const unit = fc.constantFrom(...'aAéÉक😀%_*?[]^-\\');
      const fieldText = fc.string({ unit, minLength: 1, maxLength: 6 });
      const fields = fc.array(fc.record({ title: fieldText, description: fieldText }), {
        minLength: 20,
      });
      const searchText = fc.string({ unit, minLength: 1, maxLength: 2 });

      await fc.assert(
        fc.asyncProperty(fields, searchText, async (records, text) => {
          services = await openServices();
          await importEntries(records.map((record) => buildEntry(record)));
          const containsText = (field: string) => field.toLowerCase().includes(text.toLowerCase());
          const expected = records
            .filter(({ title, description }) => containsText(title) || containsText(description))
            .map(({ title }) => title);

          const titles = await listAllTitles(services.entries, { search: { text, amount: null } });

          expect(titles.toSorted()).toEqual(expected.toSorted());
        }),
        { numRuns: 60 },
      );
    });

    it.each([
      ['description', { text: 'milk', amount: null }],
      ['exact amount', { text: '6140', amount: 6140 }],
    ])('matches the %s', async (_field, search) => {
      await importEntries([MORNING_SHIFT, buildEntry()]);

      expect(await listAllTitles(services.entries, { search })).toEqual(['Morning shift']);
    });

    it('keeps the order across pages', async () => {
      await importEntries(buildEntries(12));

      const titles = await listAllTitles(services.entries, {
        sort: 'latest',
        search: { text: 'entry 1', amount: null },
      });

      expect(titles).toEqual(['Entry 12', 'Entry 11', 'Entry 10', 'Entry 1']);
    });
  });
});

describe.each([
  ['the fake settings', () => createFakeSettings()],
  ['AsyncStorage', () => settingsRepository],
])('%s', (_name, createRepository) => {
  beforeEach(() => AsyncStorage.clear());

  it('reads a missing key as null', async () => {
    expect(await createRepository().read('labels')).toBeNull();
  });

  it('leaves other keys unchanged on write', async () => {
    const repository = createRepository();
    await repository.write({ labels: DEFAULT_LABELS });

    await repository.write({ historySort: 'oldest' });

    expect(await repository.read('labels')).toEqual(DEFAULT_LABELS);
  });

  it('accepts a write with no keys', async () => {
    await expect(createRepository().write({})).resolves.toBeUndefined();
  });
});
