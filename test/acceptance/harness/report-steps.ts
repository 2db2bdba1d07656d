import { expect, type Page } from '@playwright/test';

import { button } from './steps';

export const TIME_CHIP = /^Play \d/;

export const videoState = (page: Page) =>
    page.locator('video').evaluate((video: HTMLVideoElement) => {
        const { currentTime, playbackRate, paused, played } = video;
        return {
            currentTime,
            playbackRate,
            paused,
            playedFrom: played.length ? played.start(0) : null,
        };
    });

export const waitForVideo = (page: Page) =>
    page.waitForFunction(() => (document.querySelector('video')?.readyState ?? 0) >= 3);

/** In the Player, at its current time. */
export const writeNote = async (page: Page, text: string) => {
    await button(page, 'Add note').click();
    await page.getByRole('textbox', { name: 'Note' }).fill(text);
    await button(page, 'Save note').click();
    await expect(page.getByRole('dialog')).toBeHidden();
};

/** From anywhere, and back to the Report. */
export const addNoteAt = async (page: Page, id: string, tSec: number, text: string) => {
    await page.goto(`/analysis/${id}/player?t=${tSec}`);
    await writeNote(page, text);
    await button(page, 'Back').click();
};

/** From the Report. Leaves the sheet open, and returns the link. */
export const createLink = async (page: Page): Promise<string> => {
    await button(page, 'Share').click();
    await button(page, 'Agree and create link').click();
    return page.getByRole('dialog').getByText(/\/s\//).innerText();
};

/** From the Report. Headless Chromium has no print dialog, so this prints what the app sent to it. */
export const exportPdf = async (page: Page): Promise<Buffer> => {
    await button(page, 'Export PDF').click();
    const source = await page.locator('iframe#print-frame').getAttribute('srcdoc');
    const paper = await page.context().newPage();
    await paper.setContent(source ?? '');
    const pdf = await paper.pdf({ preferCSSPageSize: true });
    await paper.close();
    return pdf;
};

/** A PDF breaks lines where it likes, so its text is compared without white space. */
export const squeezed = (text: string): string => text.replace(/\s/g, '');

export const textOfPdf = async (pdf: Buffer): Promise<string> => {
    const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
    const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
    let text = '';
    for (let number = 1; number <= document.numPages; number++) {
        const { items } = await (await document.getPage(number)).getTextContent();
        text += items.map((item) => ('str' in item ? item.str : '')).join('');
    }
    await document.destroy();
    return squeezed(text);
};
