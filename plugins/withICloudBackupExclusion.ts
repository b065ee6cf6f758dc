import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

// It runs at each launch, because file operations can reset the attribute.
const EXCLUSION_SOURCE = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

/** Inserts the exclusion into the launch method. Throws if `appDelegateSource` lacks that method. */
export function addBackupExclusion(appDelegateSource: string): string {
  return CodeGenerator.mergeContents({
    src: appDelegateSource,
    newSrc: EXCLUSION_SOURCE,
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
    offset: 0,
    tag: 'icloud-backup-exclusion',
    comment: '//',
  }).contents;
}

/** Excludes the documents directory, which holds the database and the photos, from iCloud backup. */
const withICloudBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });

export default withICloudBackupExclusion;
