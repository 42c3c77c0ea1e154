import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { FileSharing, SharedFile } from './file-sharing.ts';

const DIRECTORY_NAME = 'shared';
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%[\]]/g;

/**
 * An Android app may read a shared file after the sheet has closed, so each share deletes the
 * previous file instead of its own.
 */
function createEmptyDirectory(): Directory {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const safeFileName = fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-');
  const file = new File(createEmptyDirectory(), safeFileName);
  await file.write(content);
  // Given a type, iOS appends that type's extension: "tunes.abc" would become "tunes.abc.txt".
  await shareAsync(file.uri, Platform.OS === 'android' ? { mimeType } : {});
}

export const nativeFileSharing: FileSharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile,
};
