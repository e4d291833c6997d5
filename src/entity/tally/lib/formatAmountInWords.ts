const WORDS_BELOW_TWENTY = [
  'Zero',
  'One',
  'Two',
  'Three',
  'Four',
  'Five',
  'Six',
  'Seven',
  'Eight',
  'Nine',
  'Ten',
  'Eleven',
  'Twelve',
  'Thirteen',
  'Fourteen',
  'Fifteen',
  'Sixteen',
  'Seventeen',
  'Eighteen',
  'Nineteen',
];

const TENS = [
  { size: 90, name: 'Ninety' },
  { size: 80, name: 'Eighty' },
  { size: 70, name: 'Seventy' },
  { size: 60, name: 'Sixty' },
  { size: 50, name: 'Fifty' },
  { size: 40, name: 'Forty' },
  { size: 30, name: 'Thirty' },
  { size: 20, name: 'Twenty' },
];

const UNITS = [
  { size: 10_000_000, name: 'Crore' },
  { size: 100_000, name: 'Lakh' },
  { size: 1000, name: 'Thousand' },
  { size: 100, name: 'Hundred' },
];

/** Returns the words of a non-negative integer. Zero has none, so empty groups are skipped. */
function spellNumber(number: number): string[] {
  if (number === 0) return [];

  const unit = UNITS.find(({ size }) => number >= size);
  if (unit) {
    const remainder = number % unit.size;
    return [...spellNumber((number - remainder) / unit.size), unit.name, ...spellNumber(remainder)];
  }

  const tens = TENS.find(({ size }) => number >= size);
  if (tens) return [tens.name, ...spellNumber(number - tens.size)];

  return WORDS_BELOW_TWENTY.slice(number, number + 1);
}

/** Spells a safe integer with Indian units. Above a crore the units repeat: "One Lakh Crore". */
export function formatAmountInWords(amount: number): string {
  if (amount === 0) return 'Zero Only';
  const words = spellNumber(Math.abs(amount)).join(' ');
  return amount < 0 ? `Minus ${words} Only` : `${words} Only`;
}
