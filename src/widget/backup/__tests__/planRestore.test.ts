import { DEFAULT_SETTINGS } from '~/entity/settings';
import { BUILT_IN_DENOMINATIONS } from '~/shared/consts';
import { buildCount, buildCustom, DEFAULT_LABELS, MORNING_SHIFT } from '~test/fixtures/entries';

import type { Backup } from '../lib/backupFormat';
import { planRestore } from '../lib/planRestore';

function createPlan(backup: Partial<Backup>, device = {}) {
  return planRestore(
    { createdAt: '', entries: [], denominations: [], settings: DEFAULT_SETTINGS, ...backup },
    {
      updateTimes: new Map(),
      denominations: BUILT_IN_DENOMINATIONS,
      settings: DEFAULT_SETTINGS,
      count: buildCount(),
      ...device,
    },
  );
}

function switchBuiltIn(id: string, isActive: boolean) {
  return BUILT_IN_DENOMINATIONS.map((row) => (row.id === id ? { ...row, isActive } : row));
}

describe('planRestore', () => {
  it.each([
    ['earlier', '2027-01-07T08:34:59.999Z', [MORNING_SHIFT]],
    ['equal', MORNING_SHIFT.updatedAt, []],
    ['later', '2027-01-07T08:35:00.001Z', []],
  ])(
    'lets the later version win when the stored updatedAt is %s',
    (_name, storedTime, expected) => {
      const plan = createPlan(
        { entries: [MORNING_SHIFT] },
        { updateTimes: new Map([[MORNING_SHIFT.id, storedTime]]) },
      );

      expect(plan).toMatchObject({ addedEntries: [], updatedEntries: expected });
    },
  );

  it('replaces only the labels that still have their default', () => {
    const plan = createPlan(
      {
        settings: {
          ...DEFAULT_SETTINGS,
          labels: { ...DEFAULT_LABELS, total: 'Backup', plus: 'Float' },
        },
      },
      { settings: { ...DEFAULT_SETTINGS, labels: { ...DEFAULT_LABELS, total: 'Phone' } } },
    );

    expect(plan.settings).toEqual({ labels: { ...DEFAULT_LABELS, total: 'Phone', plus: 'Float' } });
  });

  it('keeps settings that the user changed', () => {
    const settings = {
      labels: DEFAULT_LABELS,
      historySort: 'oldest',
      receipt: { businessName: 'Shop', hasSignatureLines: true },
    };

    expect(createPlan({}, { settings }).settings).toEqual({});
  });

  it('keeps a switch that the user changed', () => {
    const plan = createPlan(
      { denominations: BUILT_IN_DENOMINATIONS },
      { denominations: switchBuiltIn('note-75', true) },
    );

    expect(plan.switchedRows).toEqual([]);
  });

  it('does not switch off a row that has a quantity', () => {
    const plan = createPlan(
      { denominations: switchBuiltIn('note-500', false) },
      { count: buildCount({ quantities: { 'note-500': 1 } }) },
    );

    expect(plan.switchedRows).toEqual([]);
  });

  it('reports a custom value that is present with the other kind', () => {
    const plan = createPlan(
      { denominations: [buildCustom(7, { kind: 'coin' })] },
      { denominations: [buildCustom(7)] },
    );

    expect(plan).toMatchObject({ addedRows: [], skippedRowCount: 1 });
  });

  it('adds each missing custom value once', () => {
    const denominations = [
      buildCustom(500, { kind: 'coin' }),
      buildCustom(7),
      buildCustom(7, { kind: 'coin' }),
    ];

    expect(createPlan({ denominations }).addedRows.map((row) => row.value)).toEqual([7]);
  });
});
