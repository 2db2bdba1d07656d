import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

export const ANALYSER_PAGE: number = require('../../generated/analyser.html');

export const SAMPLE_VIDEO: number = require('../../assets/sample/sample-bout.mp4');

export const PDF_FONTS = [
    { weight: 400, asset: Inter_400Regular },
    { weight: 600, asset: Inter_600SemiBold },
    { weight: 800, asset: Inter_800ExtraBold },
];
