export const jpegUri = (base64: string): string => `data:image/jpeg;base64,${base64}`;
