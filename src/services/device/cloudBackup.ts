import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

/**
 * Keeps the book out of the iPhone's own backups. AsyncStorage's databases lie under Application
 * Support, and a folder's mark covers all that it holds. Android's manifest does the same there.
 */
export async function excludeFromCloudBackup(): Promise<void> {
  if (Platform.OS === 'ios') {
    await mkdir(`${LibraryDirectoryPath}/Application Support`, {
      NSURLIsExcludedFromBackupKey: true,
    });
  }
}
