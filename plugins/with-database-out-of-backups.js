import configPlugins from 'expo/config-plugins.js';

const { CodeGenerator, withAppDelegate } = configPlugins;

// expo-sqlite keeps its files in Documents/SQLite, and the markers' photos and voice notes lie
// beside it. iOS backs up both unless told otherwise.
const EXCLUDE_FOLDERS = `
    for name in ["SQLite", "attachments"] {
      var folder = FileManager.default
        .urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(name, isDirectory: true)
      var notBackedUp = URLResourceValues()
      notBackedUp.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(notBackedUp)
    }
`;

/** Marks the folders at every launch, before JavaScript can open the database. */
export const withDatabaseOutOfBackups = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'treadline-database-out-of-backups',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FOLDERS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
