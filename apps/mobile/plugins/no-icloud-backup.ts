import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var excluded = URLResourceValues()
    excluded.isExcludedFromBackup = true
    try? documents.setResourceValues(excluded)`;

/** iOS has no setting for this: the app marks the folder that holds its store and files at each launch. */
const withNoIcloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (project) => {
    project.modResults.contents = CodeGenerator.mergeContents({
      tag: 'no-icloud-backup',
      comment: '//',
      src: project.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
    }).contents;
    return project;
  });

export default withNoIcloudBackup;
