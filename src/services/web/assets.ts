import { Asset } from 'expo-asset';

const download = async (asset: number): Promise<Blob> => {
    const response = await fetch(Asset.fromModule(asset).uri, { priority: 'low' }).catch(
        () => null,
    );
    if (response?.ok) return response.blob();
    throw new Error('Part of Tapework has not loaded yet. Connect to the internet and try again.');
};

/** Fetches now what a phone has inside the app, so that it is there when the network is not. */
export const preloadAssets = (assets: number[]): ((asset: number) => Promise<Blob>) => {
    const loaded = new Map<number, Promise<Blob>>();
    const load = (asset: number) => {
        const blob = loaded.get(asset) ?? download(asset);
        loaded.set(asset, blob);
        blob.catch(() => loaded.delete(asset));
        return blob;
    };
    assets.forEach((asset) => void load(asset));
    return load;
};
