/** What can be checked of both phone builds without Xcode or the Android SDK. */

import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';

import { checkProject } from './native-projects.mjs';
import { run } from './run.mjs';

const OUT = 'build/phones';
const HERMES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[process.platform];

/** Each native library, and the name under which codegen writes its specification. */
const NATIVE = {
  '@dr.pogodin/react-native-fs': 'ReactNativeFs',
  '@op-engineering/op-sqlite': 'OPSQLite',
  '@react-native-clipboard/clipboard': 'rnclipboard',
  '@react-native-documents/picker': 'rndocumentpickerCGen',
  '@react-native-community/datetimepicker': 'RNDateTimePicker',
  '@react-native-vector-icons/material-design-icons': null,
  '@shopify/react-native-skia': 'rnskia',
  'react-native-fast-tflite': null,
  'react-native-gesture-handler': 'rngesturehandler',
  'react-native-image-crop-picker': 'ImageCropPicker',
  'react-native-iap': null,
  'react-native-nitro-modules': 'NitroModulesSpec',
  'react-native-notify-kit': 'NotifeeSpec',
  'react-native-reanimated': 'rnreanimated',
  'react-native-safe-area-context': 'safeareacontext',
  'react-native-screens': 'rnscreens',
  'react-native-share': 'RNShareSpec',
  'react-native-svg': 'rnsvg',
  'react-native-worklets': 'rnworklets',
};

const EXPO_MODULES = [
  'expo-asset',
  'expo-file-system',
  'expo-image',
  'expo-image-manipulator',
  'expo-keep-awake',
  'expo-localization',
];

const json = (command, args) => JSON.parse(run(command, args, { capture: true }));

function bundleAndCompile(platform) {
  const bundle = `${OUT}/${platform}.js`;
  run('expo', [
    'export:embed',
    ...['--platform', platform, '--dev', 'false', '--entry-file', 'index.js'],
    ...['--bundle-output', bundle, '--assets-dest', `${OUT}/${platform}-assets`],
  ]);
  const code = readFileSync(bundle, 'utf8');
  assert.ok(code.includes('Nothing to review today'), 'the bundle holds the app');
  assert.ok(!code.includes('preserveOnInitFailure'), 'the bundle holds no browser adapter');
  assert.ok(!code.includes('sandbox-base-plan'), 'the bundle holds no sandbox store');
  assert.ok(
    readFileSync('src/device/billing/sandboxStore.web.js', 'utf8').includes('sandbox-base-plan'),
  );

  const hermesc = `node_modules/hermes-compiler/hermesc/${HERMES}/hermesc`;
  run(hermesc, ['-O', '-w', '-emit-binary', '-out', `${OUT}/${platform}.hbc`, bundle]);
}

function checkAutolinking(platform) {
  const linker = (command) => json('expo-modules-autolinking', [command, '-p', platform, '--json']);
  // Gradle and CocoaPods ask Expo's linker by default, and React Native's when told to.
  for (const config of [linker('react-native-config'), json('react-native', ['config'])]) {
    for (const library of Object.keys(NATIVE)) {
      assert.ok(config.dependencies[library]?.platforms[platform], `${library} is linked`);
    }
  }
  const modules = linker('resolve').modules.map((module) => module.packageName);
  for (const library of EXPO_MODULES) {
    assert.ok(modules.includes(library), `${library} is linked`);
  }
}

function checkCodegen(platform) {
  const folder = `${OUT}/${platform}-codegen`;
  run('react-native', ['codegen', '--platform', platform, '--outputPath', folder], {
    capture: true,
  });
  const written = readdirSync(folder, { recursive: true }).join('\n');
  for (const specification of Object.values(NATIVE).filter(Boolean)) {
    assert.ok(written.includes(specification), `codegen wrote ${specification}`);
  }
}

rmSync(OUT, { recursive: true, force: true });
mkdirSync(OUT, { recursive: true });
for (const platform of ['ios', 'android']) {
  await checkProject[platform]();
  bundleAndCompile(platform);
  checkAutolinking(platform);
  checkCodegen(platform);
  console.log(`${platform}: project, bundle, Hermes, autolinking and codegen are sound`);
}
