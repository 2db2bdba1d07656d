const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// `media` is the folder of src/services/phone/folders.ts.
const EXCLUDE_MEDIA = `
    var media = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("media", isDirectory: true)
    var mediaValues = URLResourceValues()
    mediaValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: media, withIntermediateDirectories: true)
    try? media.setResourceValues(mediaValues)
`;

/**
 * Keeps videos out of iCloud backups, for which expo-file-system has no call.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
exports.withVideosOutOfBackups = (config) =>
    withAppDelegate(config, (app) => {
        app.modResults.contents = CodeGenerator.mergeContents({
            src: app.modResults.contents,
            newSrc: EXCLUDE_MEDIA,
            tag: 'videos-out-of-backups',
            anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
            offset: 0,
            comment: '//',
        }).contents;
        return app;
    });
