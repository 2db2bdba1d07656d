import { expect, type Page } from '@playwright/test';

import { type Discipline, DISCIPLINES } from '~/contract/disciplines';
import type { Clip } from '~/test/bouts/clips/clip';
import { SAMPLE_CLIP } from '~/test/bouts/clips/sample';

/** For whatever waits on the pose models. Only the test's own limit ends it. */
export const UNTIL_ANALYSED = { timeout: 0 };

export interface Fight {
    clip: Clip;
    name?: string;
    discipline?: Discipline;
}

export const button = (page: Page, name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string | RegExp) =>
    page.getByRole('heading', { name, exact: true });

/** Screens lower in the stack stay in the document, hidden. */
export const shownText = (page: Page, text: string | RegExp) =>
    page.getByText(text).filter({ visible: true });

/** From the Sign-in screen, with the code that was emailed. */
export const signIn = async (page: Page, email: string, latestCode: () => string | null) => {
    const earlier = latestCode();
    await page.getByLabel('Email').fill(email);
    await button(page, 'Send code').click();
    await expect.poll(latestCode).not.toBe(earlier);
    await page.getByRole('textbox', { name: 'Code' }).fill(latestCode() ?? '');
    await expect(heading(page, 'Library')).toBeVisible();
};

/** Presses a button that opens the gallery, and picks the file there. */
export const pickFile = async (page: Page, opener: string | RegExp, file: string) => {
    const gallery = page.waitForEvent('filechooser');
    await button(page, opener).click();
    await (await gallery).setFiles(file);
};

/** From the Library to the screen after "Next". */
export const describeFight = async (page: Page, fight: Fight) => {
    const { clip, name = 'Red Corner', discipline = clip.discipline } = fight;
    await button(page, 'Analyse a fight').click();
    if (clip === SAMPLE_CLIP) await button(page, 'Try the animated sample').click();
    else await pickFile(page, /^Choose a video/, clip.path);
    await expect(button(page, 'Choose another video')).toBeVisible();
    await page.getByLabel('Opponent’s name').fill(name);
    await page.getByRole('radio', { name: DISCIPLINES[discipline].label, exact: true }).click();
    await button(page, 'Next').click();
};

/** From the Library to Progress, following the clip's target. Returns the analysis's id. */
export const startAnalysis = async (
    page: Page,
    fight: Fight,
    beforeStart?: (id: string) => Promise<void>,
): Promise<string> => {
    await describeFight(page, fight);
    const stage = page.getByRole('radiogroup', { name: 'People in the frame' });
    // In every clip the target is on the left.
    await stage.getByRole('radio', { name: /^Person 1/ }).click(UNTIL_ANALYSED);

    const id = new URL(page.url()).pathname.split('/')[2];
    await beforeStart?.(id);
    await button(page, 'Start').click();
    await expect(stage).toBeHidden();
    return id;
};

export const waitForReport = async (page: Page) => {
    const report = page.getByRole('tab', { name: 'Stance' });
    await report.or(heading(page, 'The analysis failed')).waitFor(UNTIL_ANALYSED);
    await expect(report).toBeVisible({ timeout: 1000 });
};

/** Opens a tab of the Report, and returns its panel. */
export const openTab = async (page: Page, name: string) => {
    await page.getByRole('tab', { name }).click();
    const panel = page.getByRole('tabpanel', { name });
    await expect(panel).toBeVisible();
    return panel;
};
