import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

import { TYPE, type FontWeight, type TypeVariant } from '~/report/tokens';

export const FONTS = {
    Inter400: Inter_400Regular,
    Inter500: Inter_500Medium,
    Inter600: Inter_600SemiBold,
    Inter800: Inter_800ExtraBold,
};

/** Each weight is a family of its own, because Android ignores `fontWeight` on a loaded font. */
export const fontFamily = (weight: FontWeight): keyof typeof FONTS => `Inter${weight}`;

export const typeStyle = (variant: TypeVariant) => {
    const { size, line, weight, tracking } = TYPE[variant];
    return {
        fontFamily: fontFamily(weight),
        fontSize: size,
        lineHeight: line,
        letterSpacing: tracking,
    };
};
