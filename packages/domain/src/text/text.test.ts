import { excerpt, foldText, formatCount, formatNumber, integerSchema, textSchema } from './index.ts';

const message = (schema, value) => schema.safeParse(value).error?.issues[0].message;

test('folding drops case and Latin accents but keeps kana voicing', () => {
  expect(foldText('AÇÃO ＡＢ ガ')).toBe('acao ab ガ');
});

test('numbers read as Brazilians write them', () => {
  expect([formatNumber(8.1, 1), formatNumber(15000), formatCount(1, 'episódio'), formatCount(2, 'episódio')]).toEqual([
    '8,1',
    '15.000',
    '1 episódio',
    '2 episódios',
  ]);
});

test('an excerpt never splits an emoji', () => {
  expect(excerpt('😀😀😀😀', 3)).toBe('😀😀…');
});

describe('typed text', () => {
  const schema = textSchema({ max: 1000, multiline: true });

  test('counts code points after trimming', () => {
    expect(schema.parse(` ${'😀'.repeat(1000)}\r\n`)).toBe('😀'.repeat(1000));
    expect(message(schema, 'a'.repeat(1001))).toBe('Use no máximo 1.000 caracteres.');
  });

  test('has one kind of line end', () => {
    expect(schema.parse('a\r\nb')).toBe('a\nb');
    expect(textSchema({ max: 9 }).parse('a \r\n b')).toBe('a b');
  });

  test.each(['', ' \n', '\u200b\u3164'])('refuses the blank %j', (text) => {
    expect(message(schema, text)).toMatch(/em branco/);
  });

  test.each(['a\0b', 'a\ud800'])('refuses the unstorable %j', (text) => {
    expect(message(schema, text)).toMatch(/caractere de controle/);
  });
});

test.each([0, 11, 1.5, '8', null])('an integer out of range (%j) names the range', (value) => {
  expect(message(integerSchema('A nota', 1, 10), value)).toBe('A nota deve ser um número inteiro de 1 a 10.');
});
