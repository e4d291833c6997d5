import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { summarizeSwitches, useDenominations } from '~/entity/denomination';
import { summarizeEntryCount, useEntryCount } from '~/entity/entry';
import { LABEL_KEYS, useSettings } from '~/entity/settings';
import { useServices } from '~/shared/services';
import { AppText, LinkRow, ListSection, Screen, TabHeader } from '~/shared/ui';

import { summarizeReceipt } from '../lib/summarizeReceipt';

export function SettingsPage(): ReactElement {
  const { system } = useServices();
  const denominations = useDenominations();
  const { labels, receipt } = useSettings();
  const entryCount = useEntryCount().data;

  return (
    <Screen isTab>
      <TabHeader title="Settings" />
      <ScrollView contentContainerClassName="gap-2.5 px-4 pb-4">
        <ListSection title="Counter">
          <LinkRow
            icon="cash-outline"
            title="Denominations"
            summary={summarizeSwitches(denominations)}
            onPress={() => router.navigate('/denominations')}
          />
          <LinkRow
            icon="text-outline"
            title="Labels"
            summary={LABEL_KEYS.map((key) => labels[key]).join(', ')}
            onPress={() => router.navigate('/labels')}
          />
        </ListSection>
        <ListSection title="Records">
          <LinkRow
            icon="receipt-outline"
            title="Receipt"
            summary={summarizeReceipt(receipt)}
            onPress={() => router.navigate('/receipt')}
          />
          <LinkRow
            icon="download-outline"
            title="Backup and export"
            summary={summarizeEntryCount(entryCount)}
            onPress={() => router.navigate('/backup')}
          />
        </ListSection>
        <ListSection title="App">
          <LinkRow
            icon="shield-checkmark-outline"
            title="About"
            summary="Offline and private"
            onPress={() => router.navigate('/about')}
          />
        </ListSection>
        <AppText size="caption" color="muted" className="pt-2.5 text-center">
          Ginti {system.getAppVersion()}
        </AppText>
      </ScrollView>
    </Screen>
  );
}
