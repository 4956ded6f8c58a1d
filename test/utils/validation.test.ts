import type { z } from 'zod';
import { i18n } from '../../src/i18n';
import { buildOptionalNumberSchema, buildTextSchema } from '../../src/utils/validation';

function listErrorMessages(schema: z.ZodType, text: string): string[] | undefined {
  return schema.safeParse(text).error?.issues.map(({ message }) => message);
}

afterEach(() => i18n.changeLanguage('en'));

describe('buildTextSchema', () => {
  const schema = buildTextSchema({ minLength: 3, maxLength: 5 });

  it('trims the text before it checks the length', () => {
    expect(schema.parse('  Elm  ')).toBe('Elm');
  });

  it('counts an emoji as one character', () => {
    expect(schema.parse('🏠🏠🏠🏠🏠')).toBe('🏠🏠🏠🏠🏠');
  });

  it.each([
    [' El ', 'Use at least 3 characters'],
    ['Elm St', 'Too long by 1 character'],
    ['Elm Street', 'Too long by 5 characters'],
  ])('rejects "%s" with "%s"', (text, expected) => {
    expect(listErrorMessages(schema, text)).toEqual([expected]);
  });

  it('rejects whitespace in a required field', () => {
    const requiredSchema = buildTextSchema({ minLength: 1, maxLength: 5 });

    expect(listErrorMessages(requiredSchema, ' \n')).toEqual(['Please fill this in']);
  });

  it('accepts empty text without a minLength', () => {
    expect(buildTextSchema({ maxLength: 5 }).parse('')).toBe('');
  });

  it('uses the language that is current at validation', async () => {
    await i18n.changeLanguage('ru');

    expect(listErrorMessages(schema, 'El')).toEqual(['Введите хотя бы 3 символа']);
  });
});

describe('buildOptionalNumberSchema', () => {
  const schema = buildOptionalNumberSchema({ minimum: 1, maximum: 5000 });

  it.each(['', '  ', '1', '٤٠', '5 000'])('accepts "%s"', (text) => {
    expect(schema.safeParse(text).success).toBe(true);
  });

  it.each(['0', '5001', '2,5', 'ten'])('rejects "%s" with the allowed range', (text) => {
    expect(listErrorMessages(schema, text)).toEqual(['Enter a whole number from 1 to 5,000']);
  });
});
