import { strFromU8, unzipSync } from 'fflate';
import path from 'node:path';
import { version } from '../../../package.json';
import { colors } from '../../../src/constants/colors';
import { fonts } from '../../../src/constants/fonts';
import {
  APP_ID,
  APP_NAMES,
  attributes,
  dependenciesWith,
  elements,
  exists,
  filesUnder,
  linkedPackages,
  parseXml,
  read,
  readBytes,
} from './project';

const ALLOWED_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];

const MAIN = 'android/app/src/main';
const SOURCES = `${MAIN}/java/${APP_ID.replaceAll('.', '/')}`;
const readXml = file => parseXml(read(file));
const manifest = readXml(`${MAIN}/AndroidManifest.xml`);
const releaseManifest = readXml('android/app/src/release/AndroidManifest.xml');
const gradle = read('android/app/build.gradle');
const linked = linkedPackages('android');

/** A package's manifests, both in its sources and inside its prebuilt archives. */
function manifestsOf(name) {
  return filesUnder(`node_modules/${name}`).flatMap(file => {
    if (file.endsWith('.aar')) {
      const entries = unzipSync(readBytes(file), {
        filter: entry => entry.name === 'AndroidManifest.xml',
      });
      return Object.values(entries).map(bytes => parseXml(strFromU8(bytes)));
    }
    return /[\\/]src[\\/]\w+[\\/]AndroidManifest\w*\.xml$/.test(file) ? [readXml(file)] : [];
  });
}

const permissions = (manifests, { removed }) =>
  manifests
    .flatMap(each => [
      ...elements(each, 'uses-permission'),
      ...elements(each, 'uses-permission-sdk-23'),
    ])
    .filter(element => (element.getAttribute('tools:node') === 'remove') === removed)
    .map(element => element.getAttribute('android:name'));

describe('staying on the device', () => {
  test('the release, with every linked library, has only the allowed permissions', () => {
    const ours = [manifest, releaseManifest];
    const asked = permissions([...ours, ...linked.flatMap(manifestsOf)], { removed: false });
    const removed = permissions(ours, { removed: true });

    // Only notifee's archive asks for this one, which shows that archives are read.
    expect(asked).toContain('android.permission.SCHEDULE_EXACT_ALARM');
    expect([...new Set(asked)].filter(name => !removed.includes(name)).sort()).toEqual(
      ALLOWED_PERMISSIONS,
    );
  });

  test('a debug build can still reach Metro', () => {
    expect(permissions([manifest], { removed: false })).toContain('android.permission.INTERNET');
  });

  test('nothing goes to the cloud backup, and a direct transfer takes everything', () => {
    expect(attributes(manifest, 'application', 'android:allowBackup')).toEqual(['false']);
    const [resource] = attributes(manifest, 'application', 'android:dataExtractionRules');
    const rules = readXml(`${MAIN}/res/${resource.slice(1)}.xml`);
    const [cloud] = elements(rules, 'cloud-backup');

    expect(attributes(cloud, 'exclude', 'domain')).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
    expect(new Set(attributes(cloud, 'exclude', 'path'))).toEqual(new Set(['.']));
    expect(elements(cloud, 'include')).toHaveLength(0);
    expect(elements(elements(rules, 'device-transfer')[0], '*')).toHaveLength(0);
  });
});

test('every native dependency is linked', () => {
  const native = dependenciesWith(/^build\.gradle/);
  expect(native).toContain('@notifee/react-native');
  expect(linked).toEqual(expect.arrayContaining(native));
});

test('every resource that is named exists', () => {
  const files = filesUnder(`${MAIN}/res`);
  const defined = files.flatMap(file => {
    const [kind] = path.basename(path.dirname(file)).split('-');
    return kind === 'values'
      ? elements(readXml(file), '*').map(value => `@${value.tagName}/${value.getAttribute('name')}`)
      : [`@${kind}/${path.parse(file).name}`];
  });
  const named = [manifest, ...files.filter(file => file.endsWith('.xml')).map(readXml)]
    // Names that start with abc_ are AppCompat's.
    .flatMap(xml => xml.toString().match(/@[a-z]+\/(?!abc_)\w+/g) ?? []);

  expect(named).toContain('@mipmap/ic_launcher_foreground');
  expect(named.filter(name => !defined.includes(name))).toEqual([]);
});

test('the classes that the manifest names exist', () => {
  for (const tag of ['application', 'activity']) {
    const name = attributes(manifest, tag, 'android:name')[0].slice(1);
    expect(read(`${SOURCES}/${name}.kt`)).toMatch(
      new RegExp(`^package ${APP_ID}\n.*class ${name} `, 's'),
    );
  }
});

test('every path that the Gradle files name exists', () => {
  const paths = [
    ...(gradle + read('android/build.gradle')).matchAll(/"\$rootDir\/\.\.\/([^"%]+)/g),
  ].map(match => match[1]);
  expect(paths).toContain('node_modules/@notifee/react-native/android/libs');
  expect(paths.filter(file => !exists(file))).toEqual([]);
});

test.each(Object.values(fonts))('%s is among the assets', font => {
  const [, folder] = gradle.match(/assets\.srcDir\("\$rootDir\/(.+)"\)/);
  expect(exists(`android/${folder}/fonts/${font}.ttf`)).toBe(true);
});

test("the id, version, names and colours are the app's", () => {
  expect(gradle).toContain(`applicationId '${APP_ID}'`);
  expect(gradle).toContain(`versionName '${version}'`);

  const nameIn = folder =>
    elements(readXml(`${MAIN}/res/${folder}/strings.xml`), 'string')[0].textContent;
  expect({ en: nameIn('values'), ja: nameIn('values-ja') }).toEqual(APP_NAMES);

  const own = elements(readXml(`${MAIN}/res/values/colors.xml`), 'color');
  expect(colors).toMatchObject(
    Object.fromEntries(own.map(color => [color.getAttribute('name'), color.textContent])),
  );
});

test.each(['VIEW', 'SEND'])('a backup of any usual type arrives by %s', action => {
  const filter = elements(manifest, 'intent-filter').find(each =>
    attributes(each, 'action', 'android:name').includes(`android.intent.action.${action}`),
  );
  expect(attributes(filter, 'category', 'android:name')).toContain(
    'android.intent.category.DEFAULT',
  );
  expect(attributes(filter, 'data', 'android:mimeType')).toEqual([
    'application/json',
    'application/octet-stream',
    'text/plain',
  ]);
  expect(attributes(manifest, 'activity', 'android:launchMode')).toEqual(['singleTask']);
});

test('a release runs index.js, and a debug build an entry that exists', () => {
  expect(gradle).toContain('entryFile = file("$rootDir/../index.js")');
  const [, entry] = read(`${SOURCES}/MainApplication.kt`).match(/jsMainModulePath = "(dev\/.+)"/);
  expect(exists(`${entry}.ts`)).toBe(true);
});

test('the signing key and its passwords come from outside the repository', () => {
  expect(gradle).toContain('signingConfig signingConfigs.release');
  expect(gradle).not.toMatch(/signingConfigs\.debug|Password ['"]/);
  expect(read('android/gradle.properties')).not.toMatch(/PASSWORD|STORE_FILE/);
});
