/** A short name for plain data: two different 32-bit multiplicative hashes of its JSON. */
export const fingerprint = (data: unknown): string => {
    const text = JSON.stringify(data);
    let [first, second] = [0x811c9dc5, text.length];
    for (let index = 0; index < text.length; index++) {
        const code = text.charCodeAt(index);
        first = Math.imul(first ^ code, 0x01000193);
        second = Math.imul(second ^ (second >>> 15) ^ code, 0x5bd1e995);
    }
    return `${(first >>> 0).toString(36)}-${(second >>> 0).toString(36)}`;
};
