// @ts-check
const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// expo-sqlite keeps its databases in Documents/SQLite, which iCloud backs up by default.
const EXCLUSION_SOURCE = `    do {
      var directory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try directory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude Documents/SQLite from backup: %@", error.localizedDescription)
    }`;

/**
 * Excludes the database directory from backups at every launch, before React Native starts.
 * mergeContents throws if a new Expo template no longer has the anchor line.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withIosBackupExclusion = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'ginti-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

module.exports = withIosBackupExclusion;
