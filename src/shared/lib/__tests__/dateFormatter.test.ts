import { createDateFormatter } from '../dateFormatter';

const formatter = createDateFormatter({ languageTag: 'en-IN', uses24HourClock: null });

describe('createDateFormatter', () => {
  it('dates 03:24 IST by the local day, not the UTC day', () => {
    expect(formatter.formatDateTime('2027-01-16T21:54:00.000Z')).toBe('17 Jan 2027, 3:24 am');
  });

  it.each([
    ['en-IN', '8 Jan 2027'],
    ['en-US', 'Jan 8, 2027'],
  ])('names the month in %s', (languageTag, expected) => {
    const { formatDate } = createDateFormatter({ languageTag, uses24HourClock: null });

    expect(formatDate('2027-01-08T12:00:00+05:30')).toBe(expected);
  });

  it('shows midnight as 00 on a 24-hour clock', () => {
    const { formatTime } = createDateFormatter({ languageTag: 'en-IN', uses24HourClock: true });

    expect(formatTime('2027-01-08T00:05:00+05:30')).toBe('00:05');
  });

  it.each([
    ['2027-01-08T00:00:00+05:30', 'Today, 12:00 am'],
    ['2027-01-07T23:59:00+05:30', 'Yesterday, 11:59 pm'],
    ['2027-01-06T23:59:00+05:30', 'Wed, 6 Jan, 11:59 pm'],
    ['2027-01-09T00:00:00+05:30', 'Sat, 9 Jan, 12:00 am'],
  ])('on 8 January formats %s as %s', (timestamp, expected) => {
    expect(formatter.formatRelativeDateTime(timestamp, '2027-01-08')).toBe(expected);
  });
});
