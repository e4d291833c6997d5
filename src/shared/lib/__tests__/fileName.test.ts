import * as fc from 'fast-check';

import { buildFileName } from '../fileName';

const DATE = '2027-01-08T00:30:00+05:30';

describe('buildFileName', () => {
  it.each([
    ['Evening closing', 'Ginti-Evening-closing-2027-01-08.pdf'],
    ['../a/b', 'Ginti-a-b-2027-01-08.pdf'],
    ['<b>Tea & "snacks"</b>', 'Ginti-b-Tea-snacks-b-2027-01-08.pdf'],
    ['शाम का गल्ला', 'Ginti-शाम-का-गल्ला-2027-01-08.pdf'],
    ['❤️💰', 'Ginti-2027-01-08.pdf'],
  ])('names %j as %s', (subject, expected) => {
    expect(buildFileName(subject, DATE, 'pdf')).toBe(expected);
  });

  it('stays within 255 bytes for four-byte letters', () => {
    expect(Buffer.byteLength(buildFileName('𐐀'.repeat(60), DATE, 'pdf'))).toBeLessThanOrEqual(255);
  });

  it('never contains a reserved character', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary-ascii' }), (subject) => {
        expect(buildFileName(subject, DATE, 'pdf')).toMatch(/^Ginti(-[a-z\d]+)+\.pdf$/i);
      }),
    );
  });
});
