/** Where one analysis keeps its pose track. Names hold only letters, digits and hyphens. */
export interface TrackStore {
    read(name: string): Promise<Uint8Array | null>;
    write(name: string, bytes: Uint8Array): Promise<void>;
    /** Where each piece is a file of its name. It ends in a slash. */
    folderUrl?: string;
}
