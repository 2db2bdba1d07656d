import { File } from 'expo-file-system';
import { createRef, type RefObject } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { createStore, useStore } from 'zustand';

import type { Carrier, PageEvents } from '~/analyser/protocol/carrier';
import { deliveryScript } from '~/analyser/protocol/messages';

import type { PlatformParts } from '../platform-parts';
import { assetFile, made, mediaFolder, needingRoom } from './folders';
import { existingVideo, withRange } from './ranges';

interface PageProps {
    uri: string;
    events: PageEvents;
    viewRef: RefObject<WebView | null>;
}

const styles = StyleSheet.create({
    // iOS loads no web view that has no size, and slows one that it takes for hidden.
    speck: {
        position: 'absolute',
        top: 0,
        left: 0,
        width: 2,
        height: 2,
        opacity: 0.02,
        pointerEvents: 'none',
    },
});

const Page = ({ uri, events, viewRef }: PageProps) => (
    <View style={styles.speck} aria-hidden>
        <WebView
            ref={viewRef}
            source={{ uri }}
            // An address that fails this list would be opened in the browser, not refused.
            originWhitelist={['*']}
            onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:')}
            allowFileAccess
            allowFileAccessFromFileURLs
            allowingReadAccessToURL={mediaFolder().uri}
            allowsInlineMediaPlayback
            mediaPlaybackRequiresUserAction={false}
            onMessage={({ nativeEvent }) => events.receive(nativeEvent.data)}
            onError={events.died}
            onContentProcessDidTerminate={events.died}
            onRenderProcessGone={events.died}
        />
    </View>
);

/** iOS lets a page read only a folder that holds the page itself. */
const placePage = async (asset: number): Promise<string> => {
    const page = new File(made(mediaFolder()), 'analyser.html');
    await needingRoom(async () => (await assetFile(asset)).copy(page, { overwrite: true }));
    return page.uri;
};

/** Each page gets a new web view, because Android cannot reuse one whose process has gone. */
export const createWebViewCarrier = (
    pageAsset: number,
): Pick<PlatformParts, 'carrier' | 'AnalyserView'> => {
    const shown = createStore<{ page: (PageProps & { id: number }) | null }>(() => ({
        page: null,
    }));
    let lastId = 0;

    const carrier: Carrier = async (events) => {
        const page = {
            id: ++lastId,
            events,
            viewRef: createRef<WebView>(),
            uri: await placePage(pageAsset),
        };
        shown.setState({ page });
        return {
            send: (text) => page.viewRef.current?.injectJavaScript(deliveryScript(text)),
            offer: async (name) => {
                const { size, uri } = existingVideo(name);
                // Only Chromium is known to give a range of a local file, and not the whole of it.
                return { name, sizeBytes: size, url: uri, direct: Platform.OS === 'android' };
            },
            readRange: (name, start, end) =>
                withRange(name, [start, end], (piece) => piece.base64()),
            close: () => {
                if (shown.getState().page === page) shown.setState({ page: null });
            },
        };
    };

    const AnalyserView = () => {
        const { page } = useStore(shown);
        return page && <Page key={page.id} {...page} />;
    };

    return { carrier, AnalyserView };
};
