import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import { formatClock } from '~/contract/time';
import { renderApp, SCOUTED } from '~/test/phone/render-app';

// The sheet's stand-in has no portal, so it lies in the screen that a sheet hides from screen readers.
const IN_SHEET = { includeHiddenElements: true };

const press = async (text, where) => fireEvent.press(await screen.findByText(text, where));
const pressLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));
const sees = async (text, where) => expect(await screen.findByText(text, where)).toBeOnTheScreen();

/** Nothing is laid out under Jest, and the chart, the stage and the timeline wait for a size. */
const layOut = () =>
    screen.root
        .findAll(({ type, props }) => type === 'View' && props.onLayout && props.accessible)
        .forEach((view) =>
            fireEvent(view, 'layout', {
                nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 180 } },
            }),
        );

const openReport = async (discipline, services = {}) => {
    await renderApp({ path: '/new', ...services });
    await press('Choose a video');
    await sees('bout.mp4');
    fireEvent.changeText(screen.getByLabelText('Opponent’s name'), 'Red Corner');
    await press(discipline);
    await press('Next');
    await pressLabel(/^Person 1/);
    await press('Start');
    await sees('Punches thrown, not landed. Guidance only.');
};

test('a chip opens the Player on its finding, and a note made there reaches the PDF', async () => {
    const sharePdf = jest.fn(async () => {});
    const tap = jest.fn();
    await openReport('Boxing', { sharing: { sharePdf }, haptics: { tap, success: () => {} } });
    const { title, timestamps } = SCOUTED.report.findings.find(
        ({ aspect }) => aspect === 'punches',
    );

    fireEvent.press(screen.getByRole('tab', { name: 'Punches' }));
    layOut();
    expect(within(screen.getByLabelText(/^Early: /)).getByText('Late')).toBeOnTheScreen();

    tap.mockClear();
    fireEvent.press(within(screen.getByLabelText(title)).getByText(formatClock(timestamps[0])));
    await sees(`Example 1 of ${timestamps.length}`);
    expect(tap).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('radio', { name: '0.25×' })).toBeChecked();

    await press('Add note');
    await sees(`Note at ${formatClock(timestamps[0] - 2)}`, IN_SHEET);
    await press('Save note', IN_SHEET);
    await sees('Write the note first.', IN_SHEET);
    fireEvent.changeText(screen.getByLabelText('Note', IN_SHEET), 'paws with the jab');
    await press('Save note', IN_SHEET);
    await sees('paws with the jab');
    layOut();
    expect(screen.getByTestId('note-markers', { includeHiddenElements: true }).props.d).not.toBe(
        '',
    );

    await pressLabel('Back');
    await press('Export PDF');
    await waitFor(() =>
        expect(sharePdf).toHaveBeenCalledWith(
            expect.stringContaining('paws with the jab'),
            expect.stringContaining('Red Corner'),
        ),
    );
});

test('a BJJ report leads with Clinch/Ground, and tells “not applicable” from “not assessed”', async () => {
    await openReport('BJJ');
    expect(screen.getAllByRole('tab')[0]).toHaveTextContent('Clinch/Ground');
    for (const [tab, state] of [
        ['Punches', 'Not applicable'],
        ['Hands', 'Not assessed'],
    ]) {
        fireEvent.press(screen.getByRole('tab', { name: tab }));
        const panel = within(screen.getByLabelText(tab));
        expect(panel.getByText(state)).toBeOnTheScreen();
        expect(panel.queryByText(/\d/)).toBeNull();
    }
});
