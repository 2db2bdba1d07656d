const NOT_FOR_RELEASE = /^\/?(dev|test|scripts)\/|^(?!.*node_modules).*\.(test|spec)\.tsx?$/;
/** Every release has this. Without it the paths are not as expected, and a clean result proves nothing. */
const LANDMARK = /^\/?src\/services\/phone\/web-view\.tsx$/;

/** Takes a source map's `sources`, which Expo names from the repository's root. */
export const checkReleaseSources = (sources: string[]): void => {
    if (!sources.some((source) => LANDMARK.test(source))) {
        throw new Error('The source map does not list the phone’s own services.');
    }
    const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
    if (strays.length > 0) throw new Error(`The release bundle holds ${strays.join(', ')}.`);
};
