import { VIDEO_LIMITS } from '~/contract/limits';
import { formatClock } from '~/contract/time';

export type RefusalCode =
    | 'too_short'
    | 'too_long'
    | 'too_large'
    | 'not_a_video'
    | 'damaged'
    | 'cannot_decode'
    | 'no_room'
    | 'not_fetched'
    | 'missing'
    | 'no_engine';

/** Why a video cannot be analysed. The message is for the user, and says what to do. */
export class Refusal extends Error {
    override readonly name = 'Refusal';
    readonly code: RefusalCode;

    constructor(code: RefusalCode, message: string) {
        super(message);
        this.code = code;
    }
}

const { minSec, maxSec, maxBytes } = VIDEO_LIMITS;
const TRIM = 'Trim it to the fight and pick it again.';

/** Rounded up, so that a file just past the limit does not read as being on it. */
const gigabytes = (bytes: number) => `${Math.ceil((bytes / 1024 ** 3) * 10) / 10} GB`;

export const refuse = {
    tooShort: (seconds: number) =>
        new Refusal(
            'too_short',
            `This video is only ${Math.floor(seconds * 10) / 10} s long. Pick one of at least ${minSec} seconds.`,
        ),
    tooLong: (seconds: number) =>
        new Refusal(
            'too_long',
            `This video runs for ${formatClock(Math.ceil(seconds))}, and the limit is ${maxSec / 3600} hours. ${TRIM}`,
        ),
    tooLarge: (bytes: number) =>
        new Refusal(
            'too_large',
            `This video is ${gigabytes(bytes)}, and the limit is ${gigabytes(maxBytes)}. ${TRIM}`,
        ),
    notAVideo: () =>
        new Refusal(
            'not_a_video',
            'This file is not a video that Tapework can read. Pick an MP4, MOV, WebM or MKV video.',
        ),
    damaged: () =>
        new Refusal(
            'damaged',
            'This video is damaged or was not saved completely. Copy or download it again.',
        ),
    cannotDecode: (format: string) =>
        new Refusal(
            'cannot_decode',
            `This device cannot decode this ${format} video. Export it as H.264 MP4 (“Most Compatible” on an iPhone) and pick it again.`,
        ),
    noRoom: () =>
        new Refusal(
            'no_room',
            'There is no room on this device for the video and its analysis. Free some space and try again.',
        ),
    notFetched: () =>
        new Refusal(
            'not_fetched',
            'The gallery could not hand over this video. If it is in iCloud or another cloud library, connect to the internet and pick it again.',
        ),
    missing: () => new Refusal('missing', 'Video not found on this phone, pick it again'),
    noEngine: () =>
        new Refusal(
            'no_engine',
            'This device has WebAssembly turned off, and the analysis needs it. On an iPhone in Lockdown Mode, exclude Tapework under Settings, Privacy & Security, Lockdown Mode.',
        ),
};

/** Containers round a length to whole frames, so a clip trimmed to a limit may miss it by one. */
const LENGTH_SLACK_SEC = 0.05;

export const checkSize = (bytes: number): void => {
    if (bytes > maxBytes) throw refuse.tooLarge(bytes);
};

export const checkLength = (seconds: number, anyLength: boolean): void => {
    if (seconds > maxSec + LENGTH_SLACK_SEC) throw refuse.tooLong(seconds);
    if (seconds < minSec - LENGTH_SLACK_SEC && !anyLength) throw refuse.tooShort(seconds);
};
