import { codeSchema, emailSchema } from './account';
import { opponentNameSchema } from './analysis';
import { noteTextSchema } from './note';
import { countCharacters } from './text';

test.each([
    'Zoë',
    'Zoe\u0308',
    'บัวขาว บัญชาเมฆ',
    'น้ำ',
    'مُحَمَّد',
    '井上尚弥',
    '👊🏽🥊',
    '👩🏻‍❤️‍💋‍👨🏿',
    '🇹🇭🇧🇷',
    '🏴󠁧󠁢󠁷󠁬󠁳󠁿',
    '1️⃣',
    'a\nb',
])('%j is counted as Unicode counts it', (text) =>
    expect(countCharacters(text)).toBe([...new Intl.Segmenter().segment(text)].length),
);

test.each([
    [opponentNameSchema, 60],
    [noteTextSchema, 500],
])('limits hold on both sides, in any script (%#)', (schema, max) => {
    for (const character of ['a', 'บั', '👨‍👩‍👧‍👦']) {
        expect(schema.parse(` ${character.repeat(max)} `)).toBe(character.repeat(max));
        expect(schema.safeParse(character.repeat(max + 1)).success).toBe(false);
    }
    for (const text of ['', ' \n ', '\u0000', `a${'\u0301'.repeat(max * 20)}`]) {
        expect(schema.safeParse(text).success).toBe(false);
    }
});

test('only what cannot be stored or shown is dropped from typed text', () => {
    expect(noteTextSchema.parse('jab\u0000,\r\n\t<cross>\ud83e 🥊')).toBe('jab,\n\t<cross> 🥊');
});

test.each(['123456', ' 123 456\n', '123-456', '１２３４５６', '١٢٣٤٥٦', '\u200e123456.'])(
    'the code %j is read',
    (code) => expect(codeSchema.parse(code)).toBe('123456'),
);

test('an email is one plain address', () => {
    expect(emailSchema.parse('\u00a0Coach+Gym@Example.COM\u200b\n')).toBe('coach+gym@example.com');
    for (const email of [
        'coach',
        'a@example.com, b@example.com',
        'a@example.com\r\nBcc: b@example.com',
        'Sam sam@example.com',
    ]) {
        expect(emailSchema.safeParse(email).success).toBe(false);
    }
});
