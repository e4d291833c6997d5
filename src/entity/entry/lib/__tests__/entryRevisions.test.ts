import { buildEntry } from '~test/fixtures/entries';

import { reviseEntry } from '../entryRevisions';

describe('reviseEntry', () => {
  it('increases updatedAt when the clock is behind it', () => {
    const entry = buildEntry({ updatedAt: '2999-01-01T00:00:00.000Z' });

    expect(reviseEntry(entry, entry).updatedAt).toBe('2999-01-01T00:00:00.001Z');
  });
});
