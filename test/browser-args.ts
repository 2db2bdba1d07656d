/** Headless Chromium loads the address bar's pop-ups for each new window, at over a second of CPU. */
const POP_UPS = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];

/** Chromium heeds only the last `--disable-features`, so ours has to repeat Playwright's. */
const OFF_IN_PLAYWRIGHT = [
    'AimEnabled',
    'AvoidCorsURLLoaderRestartOnRedirect',
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'HttpsFirstBalancedModeAutoEnable',
    'HttpsUpgrades',
    'LensOverlay',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PaintHolding',
    'PreconnectToSearch',
    'SuppressFullscreenFromUnfocusedView',
    'TcpPortRandomizationWin',
    'ThirdPartyStoragePartitioning',
];

export const BROWSER_ARGS = [`--disable-features=${[...POP_UPS, ...OFF_IN_PLAYWRIGHT].join()}`];
