import * as fc from 'fast-check';
import { sanitizeText } from '../publishedText';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

it('joins lines and trims spaces', () => {
  expect(sanitizeText('  Main Street 5\n  Springfield ')).toBe('Main Street 5 Springfield');
});

it('keeps markup as text', () => {
  expect(sanitizeText('<b>Tea</b> & *cake*')).toBe('<b>Tea</b> & *cake*');
});

it('removes an unpaired surrogate', () => {
  expect(sanitizeText('a😀'.slice(0, 2))).toBe('a');
});

it('limits any text to 256 bytes of well-formed UTF-8', () => {
  const codeUnitArbitrary = fc.nat(0xffff).map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: codeUnitArbitrary, maxLength: 400, size: 'max' }), (text) => {
      const result = sanitizeText(text);

      expect(Buffer.from(result).subarray(0, 256).toString()).toBe(result);
    }),
  );
});

it('cuts only between characters', () => {
  const characterArbitrary = fc.constantFrom(
    'a',
    'e\u0301',
    '漢',
    'שָׁ',
    '👍🏽',
    '🇳🇱',
    '❤️',
    '1️⃣',
    FAMILY_EMOJI,
  );
  fc.assert(
    fc.property(fc.array(characterArbitrary, { minLength: 100 }), (characters) => {
      const prefixes = characters.map((_, index) => characters.slice(0, index + 1).join(''));

      expect(prefixes).toContain(sanitizeText(characters.join('')));
    }),
  );
});
