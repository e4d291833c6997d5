import { Fragment, memo, type ReactElement } from 'react';

import { groupForCounter } from '~/entity/denomination';
import { useSettings } from '~/entity/settings';
import type { Denomination } from '~/shared/types';
import { SectionHeader } from '~/shared/ui';

import { AmountRow } from './AmountRow';
import { DenominationRow } from './DenominationRow';
import { GroupHeader } from './GroupHeader';
import type { FieldRegistry } from '../model/useFieldNavigation';

interface CounterFormProps {
  denominations: Denomination[];
  registry: FieldRegistry;
}

/** Each row subscribes to its own value, so a keystroke does not re-render this component. */
export const CounterForm = memo(function CounterForm({
  denominations,
  registry,
}: CounterFormProps): ReactElement {
  const { labels } = useSettings();

  return (
    <>
      {groupForCounter(denominations).map((group) => (
        <Fragment key={group.title}>
          <GroupHeader {...group} />
          {group.denominations.map((row) => (
            <DenominationRow key={row.id} denomination={row} registry={registry} />
          ))}
        </Fragment>
      ))}

      <SectionHeader title="Adjustments" />
      <AmountRow
        fieldId="plusAmount"
        icon="add-outline"
        title={labels.plus}
        summary={`Added to ${labels.total}`}
        registry={registry}
      />
      <AmountRow
        fieldId="minusAmount"
        icon="remove-outline"
        title={labels.minus}
        summary={`Taken off ${labels.total}`}
        registry={registry}
      />

      <SectionHeader title="Check against your books" />
      <AmountRow
        fieldId="expectedAmount"
        icon="book-outline"
        title="Expected"
        summary="Optional"
        registry={registry}
      />
    </>
  );
});
