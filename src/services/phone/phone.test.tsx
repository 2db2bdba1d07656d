// The phone's services on expo-file-system's own in-memory stand-in.
import { act, render, screen } from '@testing-library/react-native';
import { createBirpc } from 'birpc';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { stringChannel } from '~/analyser/protocol/channel';
import { createAnalyserHost } from '~/analyser/protocol/host';

import { files } from './files';
import { videoFile } from './folders';
import { createVideoStore } from './video-store';
import { createWebViewCarrier } from './web-view';

jest.mock('expo-image-picker');
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-asset', () => ({
    Asset: { fromModule: (localUri) => ({ downloadAsync: async () => ({ localUri }) }) },
}));
jest.mock('react-native-webview', () => ({
    WebView: class extends jest.requireActual('react').Component {
        render = () => null;
    },
}));

const cached = (name, content) => {
    const file = new File(Paths.cache, name);
    file.write(content);
    return file;
};

const galleryGives = (answer, granted = true) => {
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted });
    ImagePicker.launchImageLibraryAsync.mockImplementation(answer);
};

const pickVideo = () => {
    galleryGives(async () => ({ assets: [{ uri: cached('IMG_1.MOV', '0123456789').uri }] }));
    return createVideoStore().fromGallery();
};

beforeEach(() =>
    [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete()),
);
afterEach(() => jest.restoreAllMocks());

test('a picked video moves out of the cache, under a relative name', async () => {
    const store = createVideoStore();
    const name = await (await pickVideo()).keep();
    expect(name).toMatch(/^[\w-]+\.mov$/);
    expect(await store.playableUri(name)).toBe(`${Paths.document.uri}media/videos/${name}`);
    expect(Paths.cache.list()).toEqual([]);
    expect(await files.usedBytes()).toBe(10);

    await store.remove(name);
    expect(await store.playableUri(name)).toBeNull();
});

test('a video whose checks never finished is gone at the next launch', async () => {
    await pickVideo();
    expect(await files.usedBytes()).toBe(10);
    createVideoStore();
    expect(await files.usedBytes()).toBe(0);
});

test('only iOS needs the permission to pick', async () => {
    galleryGives(async () => ({ assets: null }), false);
    expect(await createVideoStore().fromGallery()).toBe(
        Platform.OS === 'ios' ? 'denied' : 'cancelled',
    );
});

test.each([
    ['The Internet connection appears to be offline', 'not_fetched'],
    ['write failed: ENOSPC (No space left on device)', 'no_room'],
])('the picker’s “%s” is refused as %s', async (message, code) => {
    galleryGives(() => Promise.reject(new Error(message)));
    await expect(createVideoStore().fromGallery()).rejects.toMatchObject({ code });
});

test('uploads just the range, and leaves no piece behind', async () => {
    jest.spyOn(File.prototype, 'upload').mockImplementation(async function (_url, { httpMethod }) {
        return {
            status: 429,
            headers: { 'Retry-After': '3' },
            body: `${httpMethod} ${await this.text()}`,
        };
    });
    const reply = await createVideoStore().uploadPiece((await pickVideo()).name, {
        startByte: 2,
        endByte: 5,
    });
    expect(reply).toEqual({ status: 429, headers: { 'retry-after': '3' }, body: 'PUT 234' });
    expect(Paths.cache.list()).toEqual([]);
});

test('an analysis keeps its own files until it is removed', async () => {
    const ours = files.of('one');
    await ours.track.write('scan-0', Uint8Array.of(0, 255));
    await ours.writeImage('frame.jpg', '/9j/');
    expect([...(await ours.track.read('scan-0'))]).toEqual([0, 255]);
    expect(await new File(await ours.imageUri('frame.jpg')).base64()).toBe('/9j/');
    expect(await files.of('two').imageUri('frame.jpg')).toBeNull();

    await ours.removeAll();
    expect(await files.usedBytes()).toBe(0);
});

test.each([1, 2])(
    'a file is whole when the app is killed during move %i of a write',
    async (killedAt) => {
        const ours = files.of('one');
        await ours.writeText('report', 'old');
        const { moveSync } = File.prototype;
        const move = jest
            .spyOn(File.prototype, 'moveSync')
            .mockImplementation(function (target, options) {
                if (move.mock.calls.length < killedAt) return moveSync.call(this, target, options);
                if (target.exists) target.delete();
                throw new Error('Killed');
            });
        await expect(ours.writeText('report', 'new')).rejects.toThrow('Killed');
        expect(await ours.readText('report')).toBe(killedAt === 1 ? 'old' : 'new');
    },
);

/** Plays the page inside a mounted web view. Its `inspect` answers with bytes 4 to 7 of the video. */
const playPage = ({ instance, props }) => {
    const post = (data) => props.onMessage({ nativeEvent: { data } });
    const listen = (postMessage) => {
        instance.injectJavaScript = (script) => new Function('window', script)({ postMessage });
    };
    const inspect = async ({ name }) => atob(await host.readRange(name, 4, 7));
    const host = createBirpc({ inspect }, stringChannel(post, listen));
    host.ready.asEvent();
};

test('the web view may read the video, serves its ranges, and is replaced when it dies', async () => {
    const { name } = await pickVideo();
    const { carrier, AnalyserView } = createWebViewCarrier(cached('page.html', 'the page').uri);
    const host = createAnalyserHost(carrier);
    render(<AnalyserView />);
    expect(screen.UNSAFE_queryByType(WebView)).toBeNull();

    let answer;
    await act(async () => void (answer = host.inspect(name)));
    const { instance, props } = screen.UNSAFE_getByType(WebView);
    expect(await new File(props.source.uri).text()).toBe('the page');
    expect(props.source.uri).toContain(props.allowingReadAccessToURL);
    expect(videoFile(name).uri).toContain(props.allowingReadAccessToURL);

    await act(async () =>
        Platform.OS === 'ios' ? props.onContentProcessDidTerminate() : props.onRenderProcessGone(),
    );
    const replacement = screen.UNSAFE_getByType(WebView);
    expect(replacement.instance === instance).toBe(false);
    playPage(replacement);
    expect(await answer).toBe('456');

    await act(async () => host.close());
    expect(screen.UNSAFE_queryByType(WebView)).toBeNull();
});
