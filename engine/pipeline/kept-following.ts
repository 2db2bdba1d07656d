import { range } from 'd3-array';

import { keepPiece, readPiece } from '../track/keep';
import type { TrackStore } from '../track/store';
import type { Following } from '../tracking';

const STEPS_PER_PIECE = 1000;

interface Head extends Omit<Following, 'steps'> {
    key: string;
    pieces: number;
}

/** Who is who, kept so that a correction which cannot change it need not read every scan. */
export const keptFollowing = (track: TrackStore, key: string) => {
    // As text, which the codec does not round: plans are named after these exact numbers.
    const write = (name: string | number, piece: unknown) =>
        keepPiece(track, `following-${name}`, JSON.stringify(piece));
    const read = async <Piece>(name: string | number): Promise<Piece | null> =>
        JSON.parse((await readPiece<string>(track, `following-${name}`)) ?? 'null');

    return {
        read: async (): Promise<Following | null> => {
            const head = await read<Head>('head');
            if (!head) return null;
            const { key: keptKey, pieces, ...rest } = head;
            if (keptKey !== key) return null;
            const steps: Following['steps'] = [];
            for (const index of range(pieces)) {
                const piece = await read<Following['steps']>(index);
                if (!piece) return null;
                steps.push(...piece);
            }
            return { ...rest, steps };
        },
        write: async ({ steps, ...rest }: Following) => {
            const firsts = range(0, steps.length, STEPS_PER_PIECE);
            await write('head', null);
            for (const [index, first] of firsts.entries())
                await write(index, steps.slice(first, first + STEPS_PER_PIECE));
            await write('head', { ...rest, key, pieces: firsts.length } satisfies Head);
        },
    };
};
