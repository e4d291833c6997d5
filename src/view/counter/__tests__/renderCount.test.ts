import { screen } from '@testing-library/react-native';

import { SEED_DENOMINATIONS } from '~/shared/consts';
import { buildCustom, renderApp, typeKeys } from '~test/index';

const ALL_ROWS = [
  ...SEED_DENOMINATIONS.map((row) => ({ ...row, isActive: true })),
  ...Array.from({ length: 50 }, (_, index) => buildCustom(301 + index)),
];

const getLabelledAndTextElements = () => [
  ...screen.getAllByLabelText(/./),
  ...screen.getAllByText(/./),
];

/** Returns the label or text of each element that `performAction` re-renders. */
function listRerenderedElements(performAction: () => void) {
  // React gives a host element a new props object exactly when its component re-renders.
  const previousProps = new Set(getLabelledAndTextElements().map(({ props }) => props));
  performAction();
  return getLabelledAndTextElements()
    .filter(({ props }) => !previousProps.has(props))
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel ?? props.children);
}

describe('a keystroke', () => {
  it.each([
    [10, []],
    [63, ALL_ROWS],
  ])('re-renders one of %i rows, its subtotal and the totals', async (rowCount, denominations) => {
    const quantities = { 'note-100': 1, 'coin-1': 1 };
    await renderApp({ denominations, count: { quantities, plusAmount: 20 } });
    expect(screen.getAllByLabelText(/quantity$/)).toHaveLength(rowCount);
    typeKeys('₹500 note quantity', '1');

    const elements = listRerenderedElements(() => typeKeys('₹500 note quantity', '2'));

    expect(elements).toEqual(['₹500 note quantity', '₹6,100', '₹6,000', '₹6,101', '₹6,121']);
  });
});
