/** Checks that the names which tie ios/ and android/ to the libraries and to `src/device` agree. */

import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';

import plist from '@expo/plist';
import plugins from 'expo/config-plugins.js';

const LANGUAGES = ['en', 'zh-Hans'];
const IOS = 'ios/MistakeNotebook';
const ANDROID = 'android/app/src/main';

const read = (path) => readFileSync(path, 'utf8');
const readXml = (path) => plugins.XML.parseXMLAsync(read(`${ANDROID}/${path}`));
const namesOf = (elements, attribute = 'android:name') => elements.map(({ $ }) => $[attribute]);

function checkScenes(info) {
  const scenes = info.UIApplicationSceneManifest.UISceneConfigurations;
  const name = scenes.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName;
  const expoDelegate = read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift');
  assert.ok(expoDelegate.includes(`@objc(${name})`), `Expo has a scene delegate named ${name}`);

  const delegate = read(`${IOS}/AppDelegate.swift`);
  assert.match(delegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.match(delegate, /var window: UIWindow\?/);
  assert.doesNotMatch(delegate, /UIWindow\(|startReactNative/, 'the scene starts React Native');
}

function checkIosLanguages(info) {
  assert.deepEqual(info.CFBundleLocalizations, LANGUAGES);

  const project = plugins.IOSConfig.XcodeUtils.getPbxproj('.');
  const { PBXBuildFile, PBXFileReference, PBXVariantGroup } = project.hash.project.objects;
  const resources = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid).files;
  const strings = resources.map(({ value }) => PBXVariantGroup[PBXBuildFile[value].fileRef]);
  const paths = strings
    .flatMap((group) => group?.children ?? [])
    .map(({ value }) => PBXFileReference[value].path.replaceAll('"', ''));
  assert.deepEqual(
    paths,
    LANGUAGES.map((language) => `${language}.lproj/InfoPlist.strings`),
  );

  const shown = Object.keys(info).filter((key) => /DisplayName$|UsageDescription$/.test(key));
  for (const path of paths) {
    const keys = read(`${IOS}/Supporting/${path}`).match(/(?<=^")\w+(?=" = ".+";$)/gm);
    assert.deepEqual(keys, shown, `${path} translates every text`);
  }
}

function checkIosDocuments(info) {
  assert.deepEqual(info.CFBundleDocumentTypes[0].LSItemContentTypes, ['public.zip-archive']);
  assert.equal(info.LSSupportsOpeningDocumentsInPlace, false, 'an opened file is a copy');
}

/** The XML resource that an attribute of the application names. */
const resourceOf = (application, attribute) =>
  readXml(`res/${application.$[attribute].slice('@'.length)}.xml`);

async function checkBackup(application) {
  const old = await resourceOf(application, 'android:fullBackupContent');
  const current = await resourceOf(application, 'android:dataExtractionRules');
  const { 'cloud-backup': cloud, 'device-transfer': transfer } = current['data-extraction-rules'];
  for (const rules of [old['full-backup-content'], ...cloud, ...transfer]) {
    assert.deepEqual(namesOf(rules.include, 'domain'), ['file']);
    assert.deepEqual(namesOf(rules.include, 'path'), ['notebook/']);
  }
}

async function checkAndroidLanguages(application) {
  const config = await resourceOf(application, 'android:localeConfig');
  assert.deepEqual(namesOf(config['locale-config'].locale), LANGUAGES);
  assert.match(application.activity[0].$['android:configChanges'], /locale\|layoutDirection/);

  const namesIn = async (folder) =>
    namesOf((await readXml(`res/${folder}/strings.xml`)).resources.string, 'name');
  assert.deepEqual(await namesIn('values-zh'), await namesIn('values'));
}

async function checkAndroidDocuments(application) {
  const view = application.activity[0]['intent-filter'].find(({ action }) =>
    namesOf(action).includes('android.intent.action.VIEW'),
  );
  assert.ok(namesOf(view.data, 'android:mimeType').includes('application/zip'));

  const provider = read('node_modules/react-native-share/android/src/main/AndroidManifest.xml');
  const { paths } = await readXml(`res/xml/${provider.match(/"@xml\/(\w+)"/)[1]}.xml`);
  assert.deepEqual(namesOf(paths['cache-path'], 'path'), ['outgoing/']);
}

function checkRemovedPermissions(manifest) {
  const removed = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove');
  for (const permission of [
    'SCHEDULE_EXACT_ALARM',
    'ACCESS_NOTIFICATION_POLICY',
    'READ_PHONE_STATE',
  ]) {
    assert.ok(namesOf(removed).includes(`android.permission.${permission}`), `no ${permission}`);
  }
}

function checkReminders() {
  const [, icon] = read('src/device/reminders/reminders.js').match(/smallIcon: '(\w+)'/);
  assert.ok(existsSync(`${ANDROID}/res/drawable/${icon}.xml`), `${icon} is a drawable`);
}

function checkBilling(manifest) {
  const asked = namesOf(manifest['uses-permission'].filter(({ $ }) => !$['tools:node']));
  assert.ok(
    asked.includes('com.android.vending.BILLING') && asked.includes('android.permission.INTERNET'),
  );
  const [, id] = read('android/app/build.gradle').match(/applicationId "(.+)"/);
  assert.ok(read('src/notebook/subscription/product.js').includes(`androidPackage: '${id}'`));
}

export const checkProject = {
  async ios() {
    const info = plist.default.parse(read(`${IOS}/Info.plist`));
    checkScenes(info);
    checkIosLanguages(info);
    checkIosDocuments(info);
  },

  async android() {
    const { manifest } = await readXml('AndroidManifest.xml');
    const [application] = manifest.application;
    await checkBackup(application);
    await checkAndroidLanguages(application);
    await checkAndroidDocuments(application);
    checkRemovedPermissions(manifest);
    checkReminders();
    checkBilling(manifest);
  },
};
