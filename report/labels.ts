import dayjs from 'dayjs';

import type { GuardBand, Role, Side, Stance } from '~/contract/charts';
import type { StrikeType } from '~/contract/disciplines';
import type { Phase, Reliability, Tab, View } from '~/contract/report';
import { formatClock, type Span } from '~/contract/time';

export const BANNER = 'Punches thrown, not landed. Guidance only.';

/** Words that the app, the PDF and the shared page all use. */
export const WORDS = {
    topHabits: 'Top habits',
    idea: 'Idea',
    advice: 'What would show it',
    notSeen: 'Not seen',
    notes: 'Notes',
} as const;

export const RELIABILITY_BARS = 3;

export const RELIABILITY: Record<Reliability, { word: string; phrase: string; bars: number }> = {
    high: { word: 'High', phrase: 'High reliability', bars: 3 },
    medium: { word: 'Medium', phrase: 'Medium reliability', bars: 2 },
    low: { word: 'Low', phrase: 'Low reliability', bars: 1 },
    not_assessed: { word: 'Not assessed', phrase: 'Not assessed', bars: 0 },
};

export const TAB_STATE_LABELS: Record<Exclude<Tab['state'], 'assessed'>, string> = {
    not_assessed: RELIABILITY.not_assessed.word,
    not_applicable: 'Not applicable',
};

export const VIEW_LABELS: Record<View, string> = {
    usable: 'Clear view',
    feet_out: 'Feet out of frame',
    hands_hidden: 'Hands hidden',
    bad_angle: 'Bad angle',
    clinch_ground: 'Clinch or ground',
    too_small: 'Too small',
    hidden: 'Hidden',
    off_frame: 'Off-frame',
    identity_doubtful: 'Unsure who is who',
    no_fight: 'No fight',
    left_out: 'Left out',
};

export const STRIKE_LABELS: Record<StrikeType, string> = {
    jab: 'Jab',
    cross: 'Cross',
    hook: 'Hook',
    uppercut: 'Uppercut',
    overhand: 'Overhand',
    elbow: 'Elbow',
    kick: 'Kick',
    knee: 'Knee',
    other: 'Other',
};

export const STANCE_LABELS: Record<Stance, string> = {
    orthodox: 'Orthodox',
    southpaw: 'Southpaw',
    square: 'Square',
};

export const BAND_LABELS: Record<GuardBand, string> = {
    high: 'High',
    chin: 'Chin',
    chest: 'Chest',
    low: 'Low',
};

export const SIDE_LABELS: Record<Side, string> = { left: 'Left', right: 'Right' };

export const HAND_LABELS: Record<Role, string> = { lead: 'Lead hand', rear: 'Rear hand' };

const THIRD_LABELS = { early: 'Early', middle: 'Middle', late: 'Late' };

export const phaseLabel = ({ label }: Pick<Phase, 'label'>): string =>
    typeof label === 'number' ? `Round ${label}` : THIRD_LABELS[label];

/** Takes a day or an instant. "7 Jan 2027" reads the same in every country. */
export const formatDate = (iso: string): string => dayjs(iso).format('D MMM YYYY');

export const formatSpan = ({ startSec, endSec }: Span): string =>
    `${formatClock(startSec)}–${formatClock(endSec)}`;

export const damageWarning = (brokeAtSec: number): string =>
    `The video file is damaged at ${formatClock(brokeAtSec)}. This report covers what came before.`;
