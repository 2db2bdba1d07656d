/** Two different 32-bit multiplicative hashes. */
const hash = (length: number, codeAt: (index: number) => number): string => {
    let [first, second] = [0x811c9dc5, length];
    for (let index = 0; index < length; index++) {
        const code = codeAt(index);
        first = Math.imul(first ^ code, 0x01000193);
        second = Math.imul(second ^ (second >>> 15) ^ code, 0x5bd1e995);
    }
    return `${(first >>> 0).toString(36)}-${(second >>> 0).toString(36)}`;
};

/** A short name for plain data. */
export const fingerprint = (data: unknown): string => {
    const text = JSON.stringify(data);
    return hash(text.length, (index) => text.charCodeAt(index));
};

export const checksumOf = (bytes: Uint8Array): string =>
    hash(bytes.length, (index) => bytes[index]);
