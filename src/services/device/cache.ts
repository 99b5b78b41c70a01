import { CachesDirectoryPath, mkdir, readDir } from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';
import { removeQuietly } from './disk';

const COPIES = `${CachesDirectoryPath}/copies`;
const THIS_RUN = randomUUID();

/** Characters that some file system, on the phone or where the file is sent, refuses. */
const NOT_IN_FILE_NAMES = /[\\/:*?"<>|]/g;

/** A path that ends in `name`, in a folder of its own so that no file replaces another. */
export async function newCachePath(name: string): Promise<string> {
  const folder = `${COPIES}/${THIS_RUN}/${randomUUID()}`;
  await mkdir(folder);
  return `${folder}/${name.replace(NOT_IN_FILE_NAMES, '_')}`;
}

/** This run's files stay, as another app may still be reading one that was shared with it. */
export async function clearEarlierRuns(): Promise<void> {
  const runs = await readDir(COPIES);
  await Promise.all(runs.filter(run => run.name !== THIS_RUN).map(run => removeQuietly(run.path)));
}
