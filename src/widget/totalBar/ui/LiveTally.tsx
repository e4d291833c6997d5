import { createContext, type ReactElement, type ReactNode, use } from 'react';

import { selectActiveCount, useDraftStore } from '~/entity/draft';
import { calculateTally } from '~/entity/tally';
import type { Denomination, Tally } from '~/shared/types';

const TallyContext = createContext<Tally | null>(null);

interface LiveTallyProviderProps {
  denominations: Denomination[];
  children: ReactNode;
}

/** Totals the draft on every change and re-renders only the children that read the result. */
export function LiveTallyProvider({
  denominations,
  children,
}: LiveTallyProviderProps): ReactElement {
  const tally = calculateTally(denominations, useDraftStore(selectActiveCount));
  return <TallyContext value={tally}>{children}</TallyContext>;
}

export function useLiveTally(): Tally {
  const tally = use(TallyContext);
  if (!tally) throw new Error('useLiveTally was called outside LiveTallyProvider');
  return tally;
}

interface LiveTallyProps {
  children: (tally: Tally) => ReactNode;
}

/** Renders a figure of the tally without re-rendering the layout around it. */
export function LiveTally({ children }: LiveTallyProps): ReactNode {
  return children(useLiveTally());
}
