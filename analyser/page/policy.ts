/** The page's Content-Security-Policy. It can run its own code and play a local file: no network. */
export const PAGE_POLICY = [
    "default-src 'none'",
    "script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:",
    'worker-src blob:',
    'media-src blob: file:',
    "form-action 'none'",
].join('; ');
