/** Even at four bytes a character, this stays under the 255 bytes that file systems allow. */
const MAX_CHARACTERS = 60;

/** Keeps any script, and drops only what a file system or a file URL would misread. */
export const toFileName = (title: string): string => {
    const plain = title
        .replace(/[\u0000-\u001f"#%*/:<>?[\\\]^`{|}\s]+/g, ' ')
        .replace(/^[. ]+/, '');
    return [...plain].slice(0, MAX_CHARACTERS).join('').trim() || 'Tapework';
};
