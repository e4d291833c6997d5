import type { ReactElement } from 'react';

import type { DenominationGroup } from '~/entity/denomination';
import { selectActiveCount, useDraftStore } from '~/entity/draft';
import { calculateTally } from '~/entity/tally';
import { formatRupees } from '~/shared/lib';
import { SectionHeader } from '~/shared/ui';

export function GroupHeader({ title, denominations }: DenominationGroup): ReactElement {
  const subtotal = useDraftStore(
    (state) => calculateTally(denominations, selectActiveCount(state)).denomTotal,
  );
  return <SectionHeader title={title} detail={subtotal > 0 ? formatRupees(subtotal) : undefined} />;
}
