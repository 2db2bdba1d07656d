import { searchAnalyses } from './search';

const LIBRARY = [
    { opponentName: 'José Núñez', discipline: 'boxing' },
    { opponentName: 'Jose Silva', discipline: 'bjj' },
    { opponentName: 'สมชาย', discipline: 'muay_thai' },
];

test.each([
    ['  ', ['José Núñez', 'Jose Silva', 'สมชาย']],
    ['JOSÉ', ['José Núñez', 'Jose Silva']],
    ['box nunez', ['José Núñez']],
    ['ชาย', ['สมชาย']],
    ['.*', []],
])('searching for “%s”', (query, names) => {
    expect(searchAnalyses(LIBRARY, query).map(({ opponentName }) => opponentName)).toEqual(names);
});
