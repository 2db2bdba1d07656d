import path from 'node:path';

import { range } from 'd3-array';

import { PATTERN } from './pattern';

/** One way that an ordinary video differs from a clean one. */
export interface Form {
    file: string;
    frameCount: number;
    framesPerSec: number;
    /** When a frame shows, if the rate varies. */
    timeOf?: (frame: number) => number;
    /** How many frames at the start an edit list hides. */
    hidden?: number;
    /** As displayed. */
    size: [number, number];
    /** Clockwise degrees in the track's header. */
    rotation?: 90 | 180 | 270;
    sound: boolean;
    /** ffmpeg's filter and output options. */
    filter?: string;
    options?: string;
}

const form = (file: string, differences: Partial<Form> = {}): Form => ({
    file,
    frameCount: 48,
    framesPerSec: 30,
    size: [PATTERN.width, PATTERN.height],
    sound: false,
    ...differences,
});

/** The second half of the frames comes after a pause, which makes a long file that is small. */
const withPause = (pauseSec: number): Partial<Form> => ({
    timeOf: (frame) => frame / 30 + (frame >= 24 ? pauseSec : 0),
    filter: `setpts='PTS+gte(N,24)*${pauseSec}/TB'`,
    options: '-bf 0',
});

const FRAGMENTED = '-movflags frag_keyframe+delay_moov+default_base_moof';

export const FORMS: Form[] = [
    form('clean.mp4', { sound: true }),
    form('no-audio.mp4'),
    form('quicktime.mov', { sound: true }),
    form('matroska.mkv', { sound: true }),
    form('vp9.webm', { sound: true }),
    form('10-bit.webm', { options: '-pix_fmt yuv420p10le' }),
    form('no-index.webm', { options: '-c:v libvpx -live 1' }),
    form('rotated-90.mp4', { rotation: 90, filter: 'transpose=cclock' }),
    form('rotated-180.mp4', { rotation: 180, filter: 'hflip,vflip' }),
    form('rotated-270.mp4', { rotation: 270, filter: 'transpose=clock' }),
    form('24-fps.mp4', { framesPerSec: 24 }),
    form('59.94-fps.mp4', { framesPerSec: 60000 / 1001 }),
    form('120-fps.mp4', { framesPerSec: 120 }),
    form('variable-rate.mp4', {
        timeOf: (frame) => (frame + Math.max(0, frame - 20) * 2) / 30,
        filter: "setpts='PTS+max(0,N-20)*2'",
        options: '-bf 0',
    }),
    form('edit-list.mp4', { hidden: 17 }),
    form('late-start.mp4', { options: '-output_ts_offset 10' }),
    form('late-start.mkv', { options: '-output_ts_offset 10' }),
    form('late-picture.mp4', { sound: true, filter: 'setpts=PTS+15' }),
    form('fragmented.mp4', { sound: true, options: FRAGMENTED }),
    form('fragmented-late.mp4', { options: `${FRAGMENTED}+frag_discont -output_ts_offset 10` }),
    form('one-key-frame.mp4', { frameCount: 240, framesPerSec: 10, options: '-g 999' }),
    form('non-square.mp4', { filter: 'scale=64:72:flags=neighbor,setsar=2' }),
    form('black-bars.mp4', { size: [128, 96], filter: 'pad=128:96:0:12' }),
    form('4k.mp4', { frameCount: 4, size: [3840, 2160], filter: 'scale=3840:2160:flags=neighbor' }),
    form('three-hours.mp4', withPause(10_798)),
];

/** Clips that have a test of their own. */
export const OTHER_CLIPS: Form[] = [
    form('over-three-hours.mp4', withPause(10_799)),
    form('20-s.mp4', { frameCount: 200, framesPerSec: 10, options: '-movflags faststart' }),
    form('20-s.mkv', { frameCount: 200, framesPerSec: 10 }),
    form('19.9-s.mp4', { frameCount: 199, framesPerSec: 10 }),
    form('open-gop.mp4', { options: '-x264-params open-gop=1:b-adapt=0' }),
    form('prores.mov', { frameCount: 1, options: '-c:v prores -pix_fmt yuv422p10le' }),
    form('sound-only.mp4', { frameCount: 1, framesPerSec: 1, sound: true, options: '-vn' }),
];

export const clipPath = (file: string): string => path.join(__dirname, 'clips', file);

/** Each frame that shows, with its time from the first. */
export const shownFrames = ({ frameCount, framesPerSec, hidden = 0, timeOf }: Form) =>
    range(hidden, frameCount).map((number) => ({
        number,
        tSec: timeOf?.(number) ?? (number - hidden) / framesPerSec,
    }));

/** The last frame, the first and two between, in an order that seeks both ways. */
export const scatteredFrames = (form: Form) => {
    const shown = shownFrames(form);
    return [1, 0.49, 0, 0.23].map((part) => shown[Math.round(part * (shown.length - 1))]);
};
