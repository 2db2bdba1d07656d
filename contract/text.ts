import { z } from 'zod';

// Control characters but tab and newline, and halves of surrogate pairs. PostgreSQL refuses some.
const UNPRINTABLE = /[^\P{Cc}\t\n]|\p{Cs}/gu;

// Hermes has no Intl.Segmenter. One match is a flag, or a character with its marks and joined emoji.
const CHARACTER =
    /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\u200D\p{Extended_Pictographic}|[\p{M}\u200C\u200D\u0E33\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}])*/gu;

/** The longest emoji has 15. Without this bound one character could carry any number of marks. */
const MAX_UNITS_PER_CHARACTER = 16;

/** As people count them: an emoji, or a letter with its accents, is one. */
export const countCharacters = (text: string): number => text.match(CHARACTER)?.length ?? 0;

/** Text that a person typed, in any script: trimmed, and otherwise kept as typed. */
export const typedTextSchema = (max: number, whenEmpty: string) =>
    z
        .string()
        .overwrite((text) => text.replace(UNPRINTABLE, ''))
        .trim()
        .min(1, whenEmpty)
        .refine(
            (text) => text.length <= max * MAX_UNITS_PER_CHARACTER && countCharacters(text) <= max,
            `Use ${max} characters or fewer.`,
        );
