import { copy } from '../clipboard';
import { toFileName } from '../file-name';
import type { Sharing } from '../types';

const PRINT_FRAME_ID = 'print-frame';

export const shareLink: Sharing['shareLink'] = (url) => copy(url).then(() => 'copied');

/** Opens the browser's print dialog, which can save a PDF. */
export const sharePdf: Sharing['sharePdf'] = async (html, title) => {
    // Each frame stays until the next, since some browsers go on reading it after `print` returns.
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    Object.assign(frame, { id: PRINT_FRAME_ID, title, srcdoc: html });
    frame.style.cssText = 'position:fixed;top:0;width:0;height:0;border:0;visibility:hidden';
    await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
    });
    await frame.contentDocument?.fonts.ready;

    // Browsers name the file after the top page.
    const appTitle = document.title;
    document.title = toFileName(title);
    frame.contentWindow?.print();
    document.title = appTitle;
};
