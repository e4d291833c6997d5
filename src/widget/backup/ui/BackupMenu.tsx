import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { summarizeEntryCount, useEntryCount } from '~/entity/entry';
import { LinkRow, ListSection } from '~/shared/ui';

import { IntroPanel } from './IntroPanel';
import { MAX_BACKUP_MEGABYTES } from '../lib/backupFormat';

interface BackupMenuProps {
  onBackUp: () => void;
  onRestore: () => void;
  onExportCsv: () => void;
}

export function BackupMenu({ onBackUp, onRestore, onExportCsv }: BackupMenuProps): ReactElement {
  const entryCount = useEntryCount().data;
  const isEmpty = entryCount === 0;

  return (
    <ScrollView contentContainerClassName="gap-2.5 px-4 pb-4 pt-1">
      <IntroPanel
        icon="phone-portrait-outline"
        title={summarizeEntryCount(entryCount)}
        message="Your records are only on this phone. A backup file, kept somewhere else, is the only way to get them back if the phone is lost."
      />
      <ListSection title="Backup">
        <LinkRow
          icon="share-outline"
          title="Back up"
          summary="All counts and settings in one file"
          onPress={onBackUp}
        />
        <LinkRow
          icon="download-outline"
          title="Restore"
          summary={`From a backup file, up to ${MAX_BACKUP_MEGABYTES} MB`}
          onPress={onRestore}
        />
      </ListSection>
      <ListSection title="For your accountant">
        <LinkRow
          icon="grid-outline"
          title="Export CSV"
          summary={isEmpty ? 'Save a count first' : 'One row for each count, for Excel'}
          isDisabled={isEmpty}
          onPress={onExportCsv}
        />
      </ListSection>
    </ScrollView>
  );
}
