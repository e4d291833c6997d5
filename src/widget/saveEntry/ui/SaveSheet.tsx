import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { draftActions } from '~/entity/draft';
import { useSettings } from '~/entity/settings';
import { formatPieceCounts } from '~/entity/tally';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '~/shared/consts';
import { formatRupees } from '~/shared/lib';
import type { Tally } from '~/shared/types';
import { AmountText, AppText, Button, SheetPanel, SplitRow, TextField } from '~/shared/ui';

import { DateTimeFields } from './DateTimeFields';
import type { SaveForm } from '../model/useSaveForm';

interface SaveSheetProps {
  title: string;
  tally: Tally;
  form: SaveForm;
  onClose: () => void;
}

export function SaveSheet({ title, tally, form, onClose }: SaveSheetProps): ReactElement {
  const { labels } = useSettings();
  const { values, hasDefaultTitle, bindField, saveAction } = form;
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
        {...bindField('title')}
        isSuggestion={hasDefaultTitle}
      />
      <DateTimeFields
        timestamp={values.countedAt}
        error={bindField('countedAt').error}
        onChange={(countedAt) => draftActions.setDetails({ countedAt })}
      />
      <TextField
        label="Description"
        value={values.description}
        onChangeText={(description) => draftActions.setDetails({ description })}
        maxLength={MAX_DESCRIPTION_LENGTH}
        {...bindField('description')}
        placeholder="Optional"
        multiline
      />
    </SheetPanel>
  );
}
