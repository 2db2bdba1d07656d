import { open } from 'node:fs/promises';

import type { PageLink } from '~/analyser/protocol/carrier';
import { describeFile } from '~/scripts/lib/browser-carrier';

/** Videos as a phone serves them: by size and address, and then in ranges of base64. */
export const rangedFiles = (
    onRange?: (size: number) => void,
): Pick<PageLink, 'offer' | 'readRange'> => ({
    offer: async (file) => describeFile(file),
    readRange: async (file, start, end) => {
        onRange?.(end - start);
        const handle = await open(file);
        const bytes = Buffer.alloc(end - start);
        await handle.read(bytes, 0, bytes.length, start).finally(() => handle.close());
        return bytes.toString('base64');
    },
});
