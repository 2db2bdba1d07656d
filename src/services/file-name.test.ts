import { toFileName } from './file-name';

test.each([
    ['บัวขาว محمد 🥊', 'บัวขาว محمد 🥊'],
    ['Jo "50%" A/B #1?', 'Jo 50 A B 1'],
    ['../../secret', 'secret'],
    ['???', 'Tapework'],
])('%s is filed as %s', (title, name) => expect(toFileName(title)).toBe(name));

test('a long title fits a file system and keeps its characters whole', () => {
    expect(toFileName('🥊'.repeat(100))).toBe('🥊'.repeat(60));
});
