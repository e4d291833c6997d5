import { type ReactElement, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { useDenominations } from '~/entity/denomination';
import { MAX_CUSTOM_DENOMINATIONS } from '~/shared/consts';
import type { Denomination } from '~/shared/types';
import { Button, Footer, Notice, Screen, StackHeader } from '~/shared/ui';
import { CustomDenominationSheet, DeleteCustomDialog } from '~/widget/customDenomination';
import { DenominationList } from '~/widget/denominationList';

export function DenominationsPage(): ReactElement {
  const customCount = useDenominations().filter((row) => row.isCustom).length;
  const isAtLimit = customCount >= MAX_CUSTOM_DENOMINATIONS;
  const listRef = useRef<ScrollView>(null);
  const [sheet, setSheet] = useState<{ original: Denomination | null }>();
  // The denomination is kept after closing, because the dialog still shows it while it fades.
  const [deletion, setDeletion] = useState<{ denomination: Denomination; isVisible: boolean }>();

  return (
    <Screen>
      <StackHeader title="Denominations" />
      <DenominationList
        ref={listRef}
        onEdit={(original) => setSheet({ original })}
        onDelete={(denomination) => setDeletion({ denomination, isVisible: true })}
      />
      <Footer>
        {isAtLimit && (
          <Notice
            message={`You have reached the limit of ${MAX_CUSTOM_DENOMINATIONS} custom denominations. Delete one to add another.`}
          />
        )}
        <Button
          label="Add custom"
          icon="add-outline"
          layout="grow"
          isDisabled={isAtLimit}
          onPress={() => setSheet({ original: null })}
        />
      </Footer>
      {sheet && (
        <CustomDenominationSheet
          original={sheet.original}
          onHidden={(hasAdded) => {
            setSheet(undefined);
            if (hasAdded) listRef.current?.scrollToEnd();
          }}
        />
      )}
      {deletion && (
        <DeleteCustomDialog
          {...deletion}
          onClose={() => setDeletion({ ...deletion, isVisible: false })}
        />
      )}
    </Screen>
  );
}
