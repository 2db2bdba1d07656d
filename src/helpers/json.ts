/** `undefined` for text that is missing or not JSON, which any schema then rejects. */
export const parseJson = (text: string | null): unknown => {
    try {
        return JSON.parse(text ?? '');
    } catch {
        return undefined;
    }
};
