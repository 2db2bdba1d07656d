import { checkReleaseSources } from './release-sources';

const CLEAN = ['/src/services/phone/web-view.tsx', '/node_modules/some-library/dev/test/a.test.ts'];

test('passes a release whose libraries have folders named like ours', () => {
    expect(() => checkReleaseSources(CLEAN)).not.toThrow();
});

test.each(['/dev/app/fake-store.ts', 'test/bouts/script.ts', '/src/crud/notes.test.ts'])(
    'fails a release that holds %s',
    (stray) => expect(() => checkReleaseSources([...CLEAN, stray])).toThrow(stray),
);

test('fails when the paths start somewhere else, where no stray could be recognised', () => {
    const moved = [...CLEAN, '/dev/index.ts'].map((source) => `/home/tapework${source}`);
    expect(() => checkReleaseSources(moved)).toThrow('does not list');
});
