import { fireEventAsync, screen } from '@testing-library/react-native';

import { refuse } from '~/analyser/protocol/refusal';
import { VIDEO_FACTS } from '~/test/device/memory-device';
import { scriptedAnalyser } from '~/test/device/scripted-analyser';
import { renderApp } from '~/test/phone/render-app';

// With no cache, the first test to reach a screen waits for Babel to compile its libraries.
jest.setTimeout(300_000);

const press = async (name, role = 'button') =>
    fireEventAsync.press(await screen.findByRole(role, { name }));
const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

const describeFight = async () => {
    await press('Analyse a fight');
    await press(/^Choose a video/);
    await sees('bout.mp4');
    await fireEventAsync.changeText(screen.getByLabelText('Opponent’s name'), 'Red Corner');
    await press('Boxing', 'radio');
    await press('Next');
};

test('Sign-in says to try again when the server does not answer', async () => {
    await renderApp({ entitlement: null });
    await fireEventAsync.changeText(await screen.findByLabelText('Email'), 'coach@tapework.test');
    await press('Send code');
    await sees(/did not answer/);
});

test('a fight goes from the Library through a failure and Retry to its Report and Player', async () => {
    const failures = [refuse.noRoom()];
    await renderApp({ workOnChunk: () => failures.length > 0 && Promise.reject(failures.pop()) });
    await sees('No analyses yet');
    await describeFight();

    expect(await screen.findByRole('button', { name: 'Start' })).toBeDisabled();
    await press(/^Person 1/, 'radio');
    await press('Start');
    await sees(/no room on this device/);

    await press('Retry');
    await sees('Punches thrown, not landed. Guidance only.');
    await sees('Waiting for connection');
    await press('Watch and add notes');
    await sees('Add note');
});

test('the Library corrects a name', async () => {
    await renderApp();
    await describeFight();
    await press('Back');
    await press('Options for Red Corner');
    // The stand-in for a sheet draws it inside the screen that it hides.
    const inSheet = (label) => screen.findByLabelText(label, { includeHiddenElements: true });
    await fireEventAsync.press(
        screen.getByText('Edit name and date', { includeHiddenElements: true }),
    );
    await fireEventAsync.changeText(await inSheet('Opponent’s name'), 'Blue Corner');
    await fireEventAsync.press(await inSheet('Save'));
    await sees('Blue Corner');
});

test('a denied gallery is explained, with a button to Settings', async () => {
    const openSettings = jest.fn(async () => {});
    await renderApp({
        path: '/new',
        videos: { pick: async () => ({ kind: 'denied' }), openSettings },
    });
    await press(/^Choose a video/);
    await sees('Tapework cannot see your videos');
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalled();
});

test('Fighter pick asks for another frame when it finds one person, and warns of a 25 s clip', async () => {
    const analyser = scriptedAnalyser([]);
    const pickFrame = async (name, tSec) => {
        const frame = await analyser.pickFrame(name, tSec);
        return tSec ? frame : { ...frame, people: frame.people.slice(1) };
    };
    const video = { name: 'short', label: 'bout.mp4', facts: { ...VIDEO_FACTS, durationSec: 25 } };
    await renderApp({
        analyser: { ...analyser, pickFrame },
        videos: { pick: async () => ({ kind: 'picked', video }) },
    });
    await describeFight();

    await sees('Only one fighter found');
    await sees(/^Nothing can be assessed in 25 s/);
    expect(screen.queryByRole('radio')).toBeNull();
    await press('Frame: more');
    await sees('Which one is Red Corner?');
});

test('with no store, the Paywall offers the trial and says that purchases are unavailable', async () => {
    const entitlement = {
        state: 'none',
        endsAt: null,
        planId: null,
        renews: false,
        trialAvailable: true,
    };
    await renderApp({ entitlement });
    await describeFight();
    await sees('Purchases are unavailable in this version.');

    await press('Start free trial');
    await sees('Your access has not changed');
});

test('Account shows the trial’s end, and the phone check names the step that fails', async () => {
    const checkPhone = async (update) =>
        update({ step: 'frames', state: 'failed', reason: 'No decoder' });
    await renderApp({ path: '/account', checkPhone });
    await sees(/^Trial ends on 1\d Jun 2099/);
    await press('Check this phone');
    await press('Run the check');
    await sees('No decoder');
});
