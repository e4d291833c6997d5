import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { draftActions, selectActiveCount, useDraftStore } from '~/entity/draft';
import { useSettings } from '~/entity/settings';
import { calculateTally, formatPieceCounts } from '~/entity/tally';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '~/shared/consts';
import { formatRupees } from '~/shared/lib';
import type { Denomination, Entry } from '~/shared/types';
import { AmountText, AppText, Button, SheetPanel, SplitRow, TextField } from '~/shared/ui';

import { DateTimeFields } from './DateTimeFields';
import { useSaveForm } from '../model/useSaveForm';

interface SaveSheetProps {
  title: string;
  denominations: Denomination[];
  onSaved: (entry: Entry) => void;
  onClose: () => void;
}

export function SaveSheet({
  title,
  denominations,
  onSaved,
  onClose,
}: SaveSheetProps): ReactElement {
  const { labels } = useSettings();
  const tally = calculateTally(denominations, useDraftStore(selectActiveCount));
  const { values, getError, saveAction } = useSaveForm(tally, onSaved);
  const isNegative = tally.tallyedTotal < 0;

  const summary = (
    <View
      accessible
      className={clsx(
        'rounded-card px-4 py-3.5',
        isNegative ? 'bg-danger-soft' : 'bg-primary-soft',
      )}>
      <SplitRow
        leading={
          <>
            <AppText weight="bold">{labels.tallyed}</AppText>
            <AppText size="caption" color="muted">
              {formatPieceCounts(tally)}
            </AppText>
          </>
        }>
        <AmountText size="title" weight="extrabold" color={isNegative ? 'danger' : 'primary'}>
          {formatRupees(tally.tallyedTotal)}
        </AmountText>
      </SplitRow>
    </View>
  );

  return (
    <SheetPanel
      title={title}
      preview={summary}
      onClose={onClose}
      actions={
        <Button label="Save" layout="grow" isBusy={saveAction.isRunning} onPress={saveAction.run} />
      }>
      <TextField
        label="Title"
        value={values.title}
        onChangeText={(text) => draftActions.setDetails({ title: text })}
        maxLength={MAX_TITLE_LENGTH}
        error={getError('title')}
        selectTextOnFocus
      />
      <DateTimeFields
        timestamp={values.countedAt}
        error={getError('countedAt')}
        onChange={(countedAt) => draftActions.setDetails({ countedAt })}
      />
      <TextField
        label="Description"
        value={values.description}
        onChangeText={(description) => draftActions.setDetails({ description })}
        maxLength={MAX_DESCRIPTION_LENGTH}
        error={getError('description')}
        placeholder="Optional"
        multiline
      />
    </SheetPanel>
  );
}
