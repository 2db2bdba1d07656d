import type { Who } from '~/test/bouts/motion';

import type { Colour } from './canvas';

export interface Kit {
    skin: Colour;
    corner: Colour;
}

export const KITS: Record<Who, Kit> = {
    target: { skin: [230, 176, 146], corner: [205, 32, 36] },
    opponent: { skin: [186, 130, 96], corner: [30, 80, 205] },
};

export const WHITE: Colour = [240, 240, 240];
export const DARK: Colour = [44, 31, 25];
