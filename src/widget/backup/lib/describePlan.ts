import { formatFace, formatPlural } from '~/shared/lib';
import type { Denomination } from '~/shared/types';
import type { RowContentProps } from '~/shared/ui';

import type { RestorePlan } from './planRestore';

function describeSwitch(row: Denomination): string {
  return `${formatFace(row)} ${row.isActive ? 'on' : 'off'}`;
}

/** Returns one row for each kind of change in `plan`. An empty list means that nothing changes. */
export function describePlan(plan: RestorePlan): RowContentProps[] {
  const { addedEntries, updatedEntries, addedRows, switchedRows, settings } = plan;
  const settingNames = [
    settings.labels && 'Labels',
    settings.receipt && 'Receipt',
    settings.historySort && 'History order',
  ].filter((name) => name !== undefined);

  const rows: (RowContentProps | false)[] = [
    addedEntries.length > 0 && {
      icon: 'add-outline',
      title: `Add ${formatPlural(addedEntries.length, 'count')}`,
      summary: 'Not on this phone yet',
    },
    updatedEntries.length > 0 && {
      icon: 'create-outline',
      title: `Update ${formatPlural(updatedEntries.length, 'count')}`,
      summary: 'The backup has a later edit',
    },
    addedRows.length > 0 && {
      icon: 'pricetag-outline',
      title: `Add ${formatPlural(addedRows.length, 'custom denomination')}`,
      summary: addedRows.map(formatFace).join(', '),
    },
    switchedRows.length > 0 && {
      icon: 'toggle-outline',
      title: `Switch ${formatPlural(switchedRows.length, 'denomination')}`,
      summary: switchedRows.map(describeSwitch).join(', '),
    },
    settingNames.length > 0 && {
      icon: 'settings-outline',
      title: 'Replace default settings',
      summary: settingNames.join(', '),
    },
  ];
  return rows.filter((row) => row !== false);
}
