import { add, along, radians, scale, type Axes, type Vector } from '~/test/bouts/vector';

interface Bone {
    name: string;
    parent: string | null;
    offset: Vector;
    channels: string[];
}

/** Where a bone starts, and where its own x, y and z point. */
interface Placed {
    place: Vector;
    axes: Axes;
}

interface Capture {
    framesPerSec: number;
    /** Where each bone starts, in the file's units. The tip of `Head` is `HeadEnd`. */
    frames: Record<string, Vector>[];
}

const ORIGIN: Placed = {
    place: [0, 0, 0],
    axes: [
        [1, 0, 0],
        [0, 1, 0],
        [0, 0, 1],
    ],
};

const wordsOf = (text: string) =>
    text
        .trim()
        .split('\n')
        .map((line) => line.trim().split(/\s+/));

const readBones = (hierarchy: string): Bone[] => {
    const [bones, open]: Bone[][] = [[], []];
    for (const [keyword, ...rest] of wordsOf(hierarchy)) {
        const bone = open[open.length - 1];
        if (['ROOT', 'JOINT', 'End'].includes(keyword)) {
            const name = keyword === 'End' ? `${bone.name}End` : rest[0];
            open.push({ name, parent: bone?.name ?? null, offset: ORIGIN.place, channels: [] });
            bones.push(open[open.length - 1]);
        }
        if (keyword === 'OFFSET') bone.offset = [+rest[0], +rest[1], +rest[2]];
        if (keyword === 'CHANNELS') bone.channels = rest.slice(1);
        if (keyword === '}') open.pop();
    }
    return bones;
};

const turnAbout = (axes: Axes, axis: number, degrees: number): Axes => {
    const [cos, sin] = [Math.cos(radians(degrees)), Math.sin(radians(degrees))];
    const [next, last] = [(axis + 1) % 3, (axis + 2) % 3];
    const turned: [Vector, Vector, Vector] = [...axes];
    turned[next] = add(scale(axes[next], cos), axes[last], sin);
    turned[last] = add(scale(axes[last], cos), axes[next], -sin);
    return turned;
};

const placeBones = (bones: Bone[], values: number[]): Record<string, Vector> => {
    const placed: Record<string, Placed> = {};
    let column = 0;
    for (const { name, parent, offset, channels } of bones) {
        const from = parent ? placed[parent] : ORIGIN;
        const shift: [number, number, number] = [...offset];
        let { axes } = from;
        for (const channel of channels) {
            const [axis, value] = ['XYZ'.indexOf(channel[0]), values[column++]];
            if (channel.endsWith('position')) shift[axis] = value;
            else axes = turnAbout(axes, axis, value);
        }
        placed[name] = { place: along(from.place, from.axes, shift), axes };
    }
    return Object.fromEntries(bones.map(({ name }) => [name, placed[name].place]));
};

/** Reads a Biovision motion capture file, thinned to about `mostPerSec` frames a second. */
export const parseBvh = (text: string, mostPerSec: number): Capture => {
    const [hierarchy, motion] = text.split('MOTION');
    const bones = readBones(hierarchy);
    const [, [, , frameSec], ...rows] = wordsOf(motion);
    const every = Math.max(1, Math.round(1 / +frameSec / mostPerSec));
    return {
        framesPerSec: 1 / +frameSec / every,
        frames: rows
            .filter((_, index) => index % every === 0)
            .map((row) => placeBones(bones, row.map(Number))),
    };
};
