import type { ReactElement, Ref } from 'react';
import { ScrollView } from 'react-native';

import { groupForSettings, summarizeSwitches, useDenominations } from '~/entity/denomination';
import { InfoRow, ListSection } from '~/shared/ui';

import { CustomRow, type CustomRowActions } from './CustomRow';
import { DenominationSwitch } from './DenominationSwitch';

interface DenominationListProps extends CustomRowActions {
  ref: Ref<ScrollView>;
}

export function DenominationList({ ref, ...actions }: DenominationListProps): ReactElement {
  const rows = useDenominations();
  const customRows = rows.filter((row) => row.isCustom);
  const hasCustomRows = customRows.length > 0;

  return (
    <ScrollView ref={ref} contentContainerClassName="gap-2.5 px-4 pb-2">
      {groupForSettings(rows).map(({ title, denominations }) => (
        <ListSection key={title} title={title} detail={summarizeSwitches(denominations)}>
          {denominations.map((row) => (
            <DenominationSwitch key={row.id} denomination={row} />
          ))}
        </ListSection>
      ))}
      <ListSection
        title="Custom"
        detail={hasCustomRows ? summarizeSwitches(customRows) : undefined}>
        {customRows.map((row) => (
          <CustomRow key={row.id} denomination={row} {...actions} />
        ))}
        {!hasCustomRows && (
          <InfoRow
            icon="pricetag-outline"
            title="No custom denominations"
            summary="Add coupons, tokens or any other value that you count."
          />
        )}
      </ListSection>
    </ScrollView>
  );
}
