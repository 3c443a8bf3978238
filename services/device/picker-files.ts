import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {ReadDirResItemT} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

const IOS_FILE_NAME_PATTERN = /^[0-9A-F-]{36}\.(gif|jpg|png)$/;
const ANDROID_FILE_NAME_PATTERN = /^rn_image_picker_lib_temp_/;

async function listPickerFiles(): Promise<ReadDirResItemT[]> {
  const [directoryPath, fileNamePattern] =
    Platform.OS === 'ios'
      ? [TemporaryDirectoryPath, IOS_FILE_NAME_PATTERN]
      : [CachesDirectoryPath, ANDROID_FILE_NAME_PATTERN];
  const entries = await readDir(directoryPath);
  return entries.filter(entry => fileNamePattern.test(entry.name));
}

/**
 * Deletes react-native-image-picker's copies of originals, which hold GPS tags.
 * Never rejects: a failure must not cost the user a photo, and the next call retries.
 */
export async function deletePickerFiles(retainedUris: string[]): Promise<void> {
  const pickerFiles = await listPickerFiles().catch(() => []);
  await Promise.allSettled(
    pickerFiles
      // iOS spells one directory as both /var and /private/var, so only names compare.
      .filter(({name}) => !retainedUris.some(uri => uri.endsWith(`/${name}`)))
      .map(({path}) => unlink(path)),
  );
}
