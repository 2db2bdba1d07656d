import type { KeyFrame } from '~/contract/analysis';
import type { Report } from '~/contract/report';
import type { PictureBox } from '~/contract/setup';

import type { Markup } from './markup';

export interface ReportContent<Frame = KeyFrame> {
    report: Report;
    opponentName: string;
    fightDate: string | null;
    hiddenFindingIds: readonly string[];
    notes: readonly { tSec: number; text: string }[];
    keyFrames: readonly Frame[];
}

/** A KeyFrame, by its address or as a data URL. */
export interface FrameImage {
    tSec: number;
    src: string;
    box?: PictureBox | null;
}

export interface Example {
    tSec: number;
    caption?: string;
}

/** What differs between the shared page and the PDF. */
export interface Medium {
    chip(tSec: number): Markup;
    /** Those of a finding that come after its first few, in the order of the video. */
    moreExamples(examples: readonly Example[]): Markup;
    imageLoading: 'lazy' | 'eager';
}
