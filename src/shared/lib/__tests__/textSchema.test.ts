import { createOptionalTextSchema, createRequiredTextSchema } from '../textSchema';

const schema = createRequiredTextSchema(4, 'Enter text');

describe('text schemas', () => {
  it('trims before checking the length', () => {
    expect(schema.parse('  abcd\n')).toBe('abcd');
  });

  it('counts a surrogate pair as one character', () => {
    expect(schema.parse('💰💰💰💰')).toBe('💰💰💰💰');
  });

  it('stores canonically equivalent text in one form', () => {
    expect(schema.parse('cafe\u0301')).toBe('caf\u00e9');
  });

  it('states the limit for text that is too long', () => {
    expect(() => schema.parse('abcde')).toThrow('Use 4 characters or fewer');
  });

  it('rejects blank required text', () => {
    expect(() => schema.parse(' \0\u200b ')).toThrow('Enter text');
  });

  it('parses blank optional text as null', () => {
    expect(createOptionalTextSchema(4).parse('  ')).toBeNull();
  });
});
