/** Where one analysis keeps its pose track. Names hold only letters, digits and hyphens. */
export interface TrackStore {
    read(name: string): Promise<Uint8Array | null>;
    write(name: string, bytes: Uint8Array): Promise<void>;
}
