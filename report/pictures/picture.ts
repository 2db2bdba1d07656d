import type { ChartOf } from '~/contract/charts';
import type { Span } from '~/contract/time';

import type { ColourRole, FontWeight } from '../tokens';

/** An SVG path. Strokes have round caps and joins. */
export interface Mark {
    d: string;
    fill?: ColourRole;
    stroke?: ColourRole;
    strokeWidth?: number;
    dash?: string;
    opacity?: number;
    transform?: string;
}

/** SVG text, with `y` on its baseline. It lies over the marks. */
export interface Caption {
    text: string;
    x: number;
    y: number;
    anchor: 'start' | 'middle' | 'end';
    size: number;
    weight: FontWeight;
    fill: ColourRole;
}

export interface Drawing {
    width: number;
    height: number;
    marks: Mark[];
    captions: Caption[];
}

export interface LegendItem {
    label: string;
    value?: string;
    fill: ColourRole;
    opacity?: number;
}

/** Lanes along the fight. Each keeps its height and stretches to any width. */
export interface StripPicture {
    kind: 'strip';
    title: string;
    stretch: Span;
    lanes: { label?: string; drawing: Drawing }[];
    legend: LegendItem[];
}

/** A drawing that keeps its proportions. `alt` says in words all that it shows. */
export interface FigurePicture {
    kind: 'figure';
    title: string;
    alt: string;
    drawing: Drawing;
    footnote: string;
}

/** A chart as plain shapes, which the app and the HTML renderer both draw. */
export type Picture = StripPicture | FigurePicture | ChartOf<'shares'>;

const short = (value: number) => Number(value.toFixed(2));

export const rectPath = (x: number, y: number, width: number, height: number): string =>
    `M${short(x)} ${short(y)}h${short(width)}v${short(height)}h${short(-width)}Z`;

export const circlePath = (x: number, y: number, radius: number): string => {
    const half = `a${radius} ${radius} 0 1 0`;
    return `M${short(x - radius)} ${short(y)}${half} ${2 * radius} 0${half} ${-2 * radius} 0Z`;
};

export const QUIET = { size: 12, weight: 500, fill: 'muted' } as const;
export const STRONG = { size: 14, weight: 600, fill: 'text' } as const;
