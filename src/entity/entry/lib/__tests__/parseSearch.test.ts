import { parseSearch } from '../parseSearch';

describe('parseSearch', () => {
  it.each([
    ['79306', 79_306],
    ['₹79,306', 79_306],
    ['७९३०६', 79_306],
    ['-1160', -1160],
    ['−₹1,160', -1160],
    ['0', 0],
    ['₹', null],
    ['Counter 2', null],
  ])('parses the amount of %j as %s', (text, amount) => {
    expect(parseSearch(text)).toEqual({ text, amount });
  });

  it('returns null for blank text', () => {
    expect(parseSearch('  ')).toBeNull();
  });
});
