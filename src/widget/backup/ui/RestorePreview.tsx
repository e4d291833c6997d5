import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { MAX_CUSTOM_DENOMINATIONS } from '~/shared/consts';
import { formatPlural, useAnnouncement } from '~/shared/lib';
import { useDateFormatter } from '~/shared/services';
import { Button, Footer, InfoRow, ListSection, Notice } from '~/shared/ui';

import { IntroPanel } from './IntroPanel';
import { describePlan } from '../lib/describePlan';
import type { RestorePlan } from '../lib/planRestore';

const TITLE = 'Restore this backup?';

interface RestorePreviewProps {
  fileName: string;
  plan: RestorePlan;
  onConfirm: () => void;
  onCancel: () => void;
}

export function RestorePreview({
  fileName,
  plan,
  onConfirm,
  onCancel,
}: RestorePreviewProps): ReactElement {
  const { formatDateTime } = useDateFormatter();
  useAnnouncement(TITLE);

  return (
    <>
      <ScrollView tabIndex={0} contentContainerClassName="gap-2.5 px-4 pb-4 pt-1">
        <IntroPanel
          icon="document-text-outline"
          title={TITLE}
          message={`${fileName}\nMade on ${formatDateTime(plan.backupCreatedAt)}`}
        />
        <ListSection title="What Restore will do">
          {describePlan(plan).map((row) => (
            <InfoRow key={row.title} {...row} />
          ))}
          <InfoRow
            icon="shield-checkmark-outline"
            title="Delete nothing"
            summary={
              plan.unchangedEntryCount > 0
                ? `This phone already has ${formatPlural(plan.unchangedEntryCount, 'count')} from this backup`
                : 'Everything on this phone is kept'
            }
          />
        </ListSection>
        {plan.skippedRowCount > 0 && (
          <Notice
            message={`${formatPlural(plan.skippedRowCount, 'custom denomination')} will not be added: your list holds each value once, and ${MAX_CUSTOM_DENOMINATIONS} custom rows at most. Saved counts are restored in full.`}
          />
        )}
      </ScrollView>
      <Footer>
        <Button label="Cancel" variant="secondary" layout="half" onPress={onCancel} />
        <Button label="Restore" layout="half" onPress={onConfirm} />
      </Footer>
    </>
  );
}
