import path from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import { version } from '../../../package.json';
import { fonts } from '../../../src/constants/fonts';
import {
  APP_ID,
  APP_NAMES,
  attributes,
  dependenciesWith,
  exists,
  filesUnder,
  fromRoot,
  linkedPackages,
  parseXml,
  read,
} from './project';

const APP = 'ios/GiftRecordBook';
const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
const PROJECT_FILE = `${APP}.xcodeproj/project.pbxproj`;

const sections = xcode.project(fromRoot(PROJECT_FILE)).parseSync().hash.project.objects;
const byId = Object.assign({}, ...Object.values(sections));
const objects = kind => Object.values(sections[kind]).filter(object => object.isa);
const unquote = text => text.replace(/^"|"$/g, '');
const filesOfPhase = kind =>
  objects(kind)[0].files.map(({ value }) => unquote(byId[byId[value].fileRef].name));

const resources = filesOfPhase('PBXResourcesBuildPhase');
const info = plist.parse(read(`${APP}/Info.plist`));
const appDelegate = read(`${APP}/AppDelegate.swift`);
const linked = linkedPackages('ios');

test('every native dependency is linked', () => {
  const native = dependenciesWith(/\.podspec$/);
  expect(native).toContain('expo-print');
  expect(linked).toEqual(expect.arrayContaining(native));
});

test('every object that the project or its scheme refers to is defined', () => {
  const scheme = parseXml(read(`${APP}.xcodeproj/xcshareddata/xcschemes/GiftRecordBook.xcscheme`));
  const ids = [
    ...read(PROJECT_FILE).match(/\b[\dA-F]{24}\b/g),
    ...attributes(scheme, 'BuildableReference', 'BlueprintIdentifier'),
  ];
  expect(ids.filter(id => !byId[id])).toEqual([]);
});

test('every file that the project names exists', () => {
  const paths = objects('PBXFileReference')
    .filter(file => file.sourceTree === '"<group>"')
    .map(file => `ios/${unquote(file.path)}`)
    // CocoaPods adds these, and makes them at each install.
    .filter(file => !file.includes('Target Support Files'));
  expect(paths).toContain(`${APP}/AppDelegate.swift`);
  expect(paths.filter(file => !exists(file))).toEqual([]);
  expect(filesOfPhase('PBXSourcesBuildPhase')).toContain('AppDelegate.swift');
});

test("both configurations have the app's id and version, for phones and tablets", () => {
  const expected = {
    PRODUCT_BUNDLE_IDENTIFIER: APP_ID,
    MARKETING_VERSION: version,
    INFOPLIST_FILE: 'GiftRecordBook/Info.plist',
    TARGETED_DEVICE_FAMILY: '"1,2"',
  };
  const { buildConfigurations } = byId[objects('PBXNativeTarget')[0].buildConfigurationList];
  expect(buildConfigurations.map(({ value }) => byId[value].buildSettings)).toMatchObject([
    expected,
    expected,
  ]);
  expect(info).toMatchObject({
    CFBundleShortVersionString: '$(MARKETING_VERSION)',
    UIUserInterfaceStyle: 'Light',
  });
});

test.each(Object.entries(APP_NAMES))('the name in %s is %s', (language, name) => {
  expect(read(`${APP}/${language}.lproj/InfoPlist.strings`)).toContain(
    `"CFBundleDisplayName" = "${name}";`,
  );
  expect(objects('PBXVariantGroup')[0].children.map(({ value }) => byId[value].name)).toContain(
    language,
  );
  expect(resources).toContain('InfoPlist.strings');
});

test('the fonts are copied into the app and registered', () => {
  const ours = Object.values(fonts).map(font => `${font}.ttf`);
  const icons = filesUnder(`node_modules/${ICON_PACKAGE}/fonts`).map(file => path.basename(file));
  expect(resources).toEqual(expect.arrayContaining(ours));
  // The icon font's own pod copies it.
  expect(linked).toContain(ICON_PACKAGE);
  expect(info.UIAppFonts).toEqual([...ours, ...icons]);
});

test('the launch screen and every catalogued image exist', () => {
  const storyboard = `${info.UILaunchStoryboardName}.storyboard`;
  expect(resources).toEqual(expect.arrayContaining([storyboard, 'Images.xcassets']));
  const [launchImage] = attributes(parseXml(read(`${APP}/${storyboard}`)), 'imageView', 'image');

  for (const set of [`${launchImage}.imageset`, 'AppIcon.appiconset']) {
    const folder = `${APP}/Images.xcassets/${set}`;
    const { images } = JSON.parse(read(`${folder}/Contents.json`));
    expect(new Set(images.map(image => exists(`${folder}/${image.filename}`)))).toEqual(
      new Set([true]),
    );
  }
});

test('the icon is one that the App Store accepts', async () => {
  const icon = sharp(fromRoot(`${APP}/Images.xcassets/AppIcon.appiconset/icon.png`));
  expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test("the scene life cycle runs on Expo's scene delegate, which makes the window", () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(
    `@objc(${scene.UISceneDelegateClassName})`,
  );
  expect(appDelegate).toContain('AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider');
  expect(appDelegate).not.toContain('UIWindow(');
});

test('a backup is opened as a copy', () => {
  expect(info.CFBundleDocumentTypes[0].LSItemContentTypes).toContain('public.json');
  expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
});

test('the privacy manifest ships, and declares no tracking and no collected data', () => {
  expect(resources).toContain('PrivacyInfo.xcprivacy');
  expect(plist.parse(read(`${APP}/PrivacyInfo.xcprivacy`))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('a release runs index.js, and a debug build an entry that exists', () => {
  const phase = objects('PBXShellScriptBuildPhase').find(({ name }) =>
    name.includes('Bundle React Native'),
  );
  const script = JSON.parse(phase.shellScript);
  expect(script).toMatch(/ENTRY_FILE=.*\/index\.js"/);
  expect(script.match(/node_modules[^"]+/g).filter(file => !exists(file))).toEqual([]);

  const [, entry] = appDelegate.match(/#if DEBUG\n.*forBundleRoot: "(dev\/.+)"/);
  expect(exists(`${entry}.ts`)).toBe(true);
});
