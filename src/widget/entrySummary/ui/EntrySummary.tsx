import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { buildTallyRows, formatPieceCounts } from '~/entity/tally';
import { useDateFormatter } from '~/shared/services';
import type { Entry } from '~/shared/types';
import { AppText, SectionHeader } from '~/shared/ui';

import { BreakdownTable } from './BreakdownTable';
import { EntryPanel } from './EntryPanel';

interface EntrySummaryProps {
  entry: Entry;
}

export function EntrySummary({ entry }: EntrySummaryProps): ReactElement {
  const { formatDateTime } = useDateFormatter();
  const rows = buildTallyRows(entry, entry.labelsSnapshot);

  return (
    // With no control inside, a hardware keyboard can scroll the view only if it is focusable.
    <ScrollView tabIndex={0} contentContainerClassName="gap-1.5 px-4 pb-4 pt-1">
      <EntryPanel entry={entry} rows={rows} />
      <View>
        <SectionHeader title="Breakdown" detail={formatPieceCounts(entry)} />
        <BreakdownTable rows={rows} />
      </View>
      {entry.description !== null && (
        <View>
          <SectionHeader title="Description" />
          <AppText selectable size="small" className="px-1">
            {entry.description}
          </AppText>
        </View>
      )}
      {entry.updatedAt !== entry.createdAt && (
        <AppText size="caption" color="muted" className="px-1 pt-2">
          Last edited {formatDateTime(entry.updatedAt)}
        </AppText>
      )}
    </ScrollView>
  );
}
