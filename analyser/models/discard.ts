/** Frees a large array now. Left to the collector, some 60 MB of them pile up in each worker. */
export const discard = ({ buffer }: ArrayBufferView): void => {
    // Older web views have no `transfer`.
    if (buffer.byteLength > 0) (buffer as Partial<ArrayBuffer>).transfer?.(0);
};
