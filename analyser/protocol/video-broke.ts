import { formatClock } from '~/contract/time';

/** The file gives no frame from this time on. The frames before it were good. */
export class VideoBroke extends Error {
    override readonly name = 'VideoBroke';
    readonly atSec: number;

    constructor(atSec: number) {
        super(`This video is damaged at ${formatClock(atSec)}.`);
        this.atSec = atSec;
    }
}
