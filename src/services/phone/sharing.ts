import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { toFileName } from '../file-name';
import type { Sharing } from '../types';
import { discard, made } from './folders';

const A4_POINTS = { width: 595, height: 842 };
/** For iOS, which ignores the document's `@page` margins. Android ignores these. */
const MARGIN_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };

/** expo-sharing takes only files, and Android's sheet only a message. */
export const shareLink: Sharing['shareLink'] = async (url, title) => {
    const content = Platform.OS === 'ios' ? { url } : { message: url, title };
    const { action } = await Share.share(content, { subject: title, dialogTitle: title });
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
};

export const sharePdf: Sharing['sharePdf'] = async (html, title) => {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
    // Each PDF stays until the next, since the app that it goes to may read it after the sheet closes.
    const folder = new Directory(Paths.cache, 'pdf');
    discard(folder);
    const named = new File(made(folder), `${toFileName(title)}.pdf`);
    await new File(uri).move(named, { overwrite: true });
    await shareAsync(named.uri, {
        mimeType: 'application/pdf',
        UTI: 'com.adobe.pdf',
        dialogTitle: title,
    });
};
