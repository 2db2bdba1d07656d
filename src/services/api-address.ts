/** Expo writes the setting into the bundle as it builds. */
export const configuredApiUrl = (): string => {
    const url = process.env.EXPO_PUBLIC_API_URL;
    if (!url) throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address, and build again.');
    return url.replace(/\/+$/, '');
};
