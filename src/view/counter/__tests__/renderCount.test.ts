import { screen } from '@testing-library/react-native';

import { SEED_DENOMINATIONS } from '~/shared/consts';
import { SectionHeader } from '~/shared/ui';
import { buildCustom, renderApp, typeKeys } from '~test/index';

const ALL_ROWS = [
  ...SEED_DENOMINATIONS.map((row) => ({ ...row, isActive: true })),
  ...Array.from({ length: 50 }, (_, index) => buildCustom(301 + index)),
];

const getLabelledAndTextElements = () => [
  ...screen.getAllByLabelText(/./),
  ...screen.getAllByText(/./),
];

// A heading's text is memoized, so only its SectionHeader shows a re-render.
const getSectionHeaders = () => screen.UNSAFE_getAllByType(SectionHeader);

/** Types one digit and returns the props of each element of `getElements` that it re-renders. */
function collectRerenderedProps(getElements: typeof getSectionHeaders) {
  // React gives an element a new props object exactly when its owner re-renders.
  const previousProps = new Set(getElements().map(({ props }) => props));
  typeKeys('₹500 note quantity', '2');
  return getElements()
    .map(({ props }) => props)
    .filter((props) => !previousProps.has(props));
}

describe.each([
  [10, []],
  [63, ALL_ROWS],
])('a keystroke with %i rows', (rowCount, denominations) => {
  beforeEach(async () => {
    const quantities = { 'note-100': 1, 'coin-1': 1 };
    await renderApp({ denominations, count: { quantities, plusAmount: 20 } });
    typeKeys('₹500 note quantity', '1');
  });

  it('re-renders one row, its subtotal and the totals', () => {
    expect(screen.getAllByLabelText(/quantity$/)).toHaveLength(rowCount);

    const elements = collectRerenderedProps(getLabelledAndTextElements).map(
      (props) => props['aria-label'] ?? props.accessibilityLabel ?? props.children,
    );

    expect(elements).toEqual(['₹500 note quantity', '₹6,100', '₹6,000', '₹6,101', '₹6,121']);
  });

  it("re-renders only its own section's header", () => {
    const headers = collectRerenderedProps(getSectionHeaders);

    expect(headers.map(({ title }) => title)).toEqual(['Notes']);
  });
});
