import { screen } from '@testing-library/react-native';

import { SEED_DENOMINATIONS } from '~/shared/consts';
import { buildCustom, renderApp, typeKeys } from '~test/index';

const ALL_ROWS = [
  ...SEED_DENOMINATIONS.map((row) => ({ ...row, isActive: true })),
  ...Array.from({ length: 50 }, (_, index) => buildCustom(301 + index)),
];

/** React gives a host element a new props object exactly when its component re-renders. */
function collectProps() {
  return [
    ...screen.getAllByLabelText(/(quantity|amount)$/),
    ...screen.getAllByRole('heading'),
    ...screen.getAllByRole('summary'),
  ].map((element) => element.props);
}

describe('a keystroke', () => {
  it.each([
    [10, []],
    [63, ALL_ROWS],
  ])('re-renders one of %i rows, its header and the total bar', async (rowCount, denominations) => {
    await renderApp({ denominations, count: { quantities: { 'note-500': 1, 'coin-1': 1 } } });
    expect(screen.getAllByLabelText(/quantity$/)).toHaveLength(rowCount);
    const previousProps = new Set(collectProps());

    typeKeys('₹500 note quantity', '2');

    expect(collectProps().filter((props) => !previousProps.has(props))).toEqual([
      expect.objectContaining({ 'aria-label': '₹500 note quantity' }),
      expect.objectContaining({ role: 'heading', children: 'Notes' }),
      expect.objectContaining({ role: 'summary' }),
    ]);
  });
});
