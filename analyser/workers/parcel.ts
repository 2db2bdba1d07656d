/**
 * A copy of a file for another thread. What is sent stays in memory until the collector next runs,
 * even once it is discarded, unless the receiver can shrink it.
 */
export const packParcel = (file: ArrayBuffer): ArrayBuffer => {
    const parcel = new ArrayBuffer(file.byteLength, { maxByteLength: file.byteLength });
    new Uint8Array(parcel).set(new Uint8Array(file));
    return parcel;
};

export const unpackParcel = (parcel: ArrayBuffer): ArrayBuffer => {
    const file = parcel.slice(0);
    // In older web views no buffer is resizable.
    if (parcel.resizable) parcel.resize(0);
    return file;
};
