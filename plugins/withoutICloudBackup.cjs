const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUDE_DOCUMENTS_SWIFT = `\
    if var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? documentsURL.setResourceValues(resourceValues)
    }`;

/**
 * Excludes Documents, which holds the database and the photos, from iCloud backup. No JavaScript
 * API does this, and file operations can reset the flag, so the app sets it at every launch.
 */
module.exports = function withoutICloudBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_SWIFT,
      tag: 'exclude-documents-from-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
