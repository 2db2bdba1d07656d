import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { CHUNKS, scriptedAnalyser } from '~/test/device/scripted-analyser';
import { renderApp } from '~/test/phone/render-app';

const press = async (text) => fireEvent.press(await screen.findByText(text));
const tap = async (label) => fireEvent.press(await screen.findByLabelText(label));

test('a finished report follows another fighter, from the kept pose track', async () => {
    const workOnChunk = jest.fn();
    const analyser = scriptedAnalyser([], workOnChunk);
    const analyse = jest.fn(analyser.analyse);
    await renderApp({ path: '/new', analyser: { ...analyser, analyse } });
    await press('Choose a video');
    await screen.findByText('bout.mp4');
    fireEvent.changeText(screen.getByLabelText('Opponent’s name'), 'Red Corner');
    await press('Boxing');
    await press('Next');
    await tap(/^Person 1/);
    await press('Start');

    await press('Pick the fighter again');
    await tap(/^Person 2/);
    await press('Update the report');

    await waitFor(() => expect(analyse).toHaveBeenCalledTimes(2));
    const { people } = await analyser.pickFrame('');
    expect(analyse.mock.calls.map(([, { setup }]) => setup.pick)).toEqual(people);
    expect(await screen.findByText(/^This is a preview/)).toBeOnTheScreen();
    expect(workOnChunk).toHaveBeenCalledTimes(CHUNKS);
});
