const APACHE = { licence: 'Apache-2.0', url: 'https://www.apache.org/licenses/LICENSE-2.0' };

/** The repository holds the terms, and the source that MPL-2.0 asks us to point to. */
const library = (name: string, licence: string, credit: string, repository: string) => ({
    name,
    licence,
    credit,
    url: `https://github.com/${repository}`,
});

/** What ships inside the app. */
export const NOTICES = [
    { name: 'MoveNet MultiPose and Thunder', credit: 'Google', ...APACHE },
    { name: 'BlazePose', credit: 'Google', ...APACHE },
    { name: 'LiteRT.js', credit: 'Google', ...APACHE },
    {
        name: 'Open Motion Project',
        licence: 'CC BY 3.0',
        credit: 'ACCAD, The Ohio State University',
        url: 'https://creativecommons.org/licenses/by/3.0/',
    },
    library('Mediabunny', 'MPL-2.0', 'Vanilagy', 'Vanilagy/mediabunny'),
    library('Inter', 'OFL-1.1', 'The Inter Project Authors', 'rsms/inter'),
    library('Lucide', 'ISC', 'Lucide Contributors', 'lucide-icons/lucide'),
    library('React and React Native', 'MIT', 'Meta Platforms', 'facebook/react-native'),
    library('React Native for Web', 'MIT', 'Nicolas Gallagher', 'necolas/react-native-web'),
    library('Expo', 'MIT', '650 Industries', 'expo/expo'),
    library(
        'Reanimated, Gesture Handler, Screens and SVG',
        'MIT',
        'Software Mansion',
        'software-mansion/react-native-reanimated',
    ),
    library(
        'WebView, Slider and DateTimePicker',
        'MIT',
        'React Native Community',
        'react-native-webview/react-native-webview',
    ),
    library('Safe Area Context', 'MIT', 'Th3rd Wave', 'AppAndFlow/react-native-safe-area-context'),
    library('Unistyles', 'MIT', 'Jacek Pudysz', 'jpudysz/react-native-unistyles'),
    library('MMKV and Nitro Modules', 'MIT', 'Marc Rousavy', 'mrousavy/react-native-mmkv'),
    library('FlashList', 'MIT', 'Shopify', 'Shopify/flash-list'),
    library('Bottom Sheet', 'MIT', 'Mo Gorhom', 'gorhom/react-native-bottom-sheet'),
    library(
        'Keyboard Controller',
        'MIT',
        'Kiryl Ziusko',
        'kirillzyusko/react-native-keyboard-controller',
    ),
    library(
        'Gifted Charts',
        'MIT',
        'Abhinandan Kushwaha',
        'Abhinandan-Kushwaha/react-native-gifted-charts',
    ),
    library(
        'Toast Notifications',
        'MIT',
        'Alireza Rezania',
        'arnnis/react-native-toast-notifications',
    ),
    library('TanStack Query', 'MIT', 'Tanner Linsley', 'TanStack/query'),
    library('React Hook Form', 'MIT', 'Beier Luo', 'react-hook-form/react-hook-form'),
    library('Zustand', 'MIT', 'Paul Henschel', 'pmndrs/zustand'),
    library('Zod', 'MIT', 'Colin McDonnell', 'colinhacks/zod'),
    library('i18next', 'MIT', 'i18next', 'i18next/i18next'),
    library('Axios', 'MIT', 'Matt Zabriskie and collaborators', 'axios/axios'),
    library('Day.js', 'MIT', 'iamkun', 'iamkun/dayjs'),
    library('d3-array', 'BSD-3-Clause', 'Mike Bostock', 'd3/d3-array'),
    library('js-base64', 'BSD-3-Clause', 'Dan Kogai', 'dankogai/js-base64'),
    library('fflate', 'MIT', 'Arjun Barrett', '101arrowz/fflate'),
    library('birpc', 'MIT', 'Anthony Fu', 'antfu-collective/birpc'),
    library('p-limit', 'MIT', 'Sindre Sorhus', 'sindresorhus/p-limit'),
];
