/** The page's Content-Security-Policy. It can run its own code and read local files: no network. */
export const PAGE_POLICY = [
    "default-src 'none'",
    "script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:",
    'worker-src blob:',
    'media-src blob: file:',
    'connect-src file:',
    "form-action 'none'",
].join('; ');
