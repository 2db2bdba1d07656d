import type { Analysis } from '@/crud/records';
import { DISCIPLINES } from '~/contract/disciplines';

const LATIN_ACCENTS = /[\u0300-\u036f]/g;

const plain = (text: string) => text.normalize('NFD').replace(LATIN_ACCENTS, '').toLowerCase();

/** Every word has to be in the name or the discipline, whatever its case or accents. */
export const searchAnalyses = (analyses: Analysis[], query: string): Analysis[] => {
    const words = plain(query).match(/\S+/g);
    if (!words) return analyses;
    return analyses.filter(({ opponentName, discipline }) => {
        const text = plain(`${opponentName} ${DISCIPLINES[discipline].label}`);
        return words.every((word) => text.includes(word));
    });
};
