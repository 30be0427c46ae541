import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {test} from 'node:test';
import {PHONE_SCHEME} from '../../domain/index.js';

const read = file => readFileSync(file, 'utf8');

const manifest = read('android/app/src/main/AndroidManifest.xml');
const gradle = read('android/app/build.gradle');
const plist = read('ios/BackflowRecorder/Info.plist');
const sceneDelegate = read('ios/BackflowRecorder/SceneDelegate.swift');
const xcode = read('ios/BackflowRecorder.xcodeproj/project.pbxproj');

const appSource = readdirSync('src', {recursive: true})
  .filter(file => file.endsWith('.js'))
  .map(file => read(`src/${file}`))
  .join('\n');

test('both projects bundle every font', () => {
  for (const font of readdirSync('src/assets/fonts')) {
    assert.ok(
      plist.includes(`<string>${font}</string>`) &&
        xcode.includes(`${font} in Resources */,`),
      font,
    );
  }
  assert.match(plist, /MaterialDesignIcons\.ttf/);
  assert.match(gradle, /assets\.srcDirs \+= \["\.\.\/\.\.\/src\/assets"\]/);
});

test('every icon that the app names is in the icon font', () => {
  const glyphs = JSON.parse(
    read(
      'node_modules/@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json',
    ),
  );
  const names = [
    ...appSource.matchAll(/(?:icon: '|icon="|<Icon name=")([\w-]+)/g),
  ].map(match => match[1]);
  assert.ok(names.length > 50);
  assert.deepEqual(
    names.filter(name => !glyphs[name]),
    [],
  );
});

test('both projects take the sign-in page’s return address', () => {
  const scheme = PHONE_SCHEME.slice(0, -1);
  assert.ok(
    manifest.includes(`android:scheme="${scheme}"`) &&
      plist.includes(`<string>${scheme}</string>`),
  );
  assert.match(sceneDelegate, /RCTLinkingManager\.application/);
});

test('Android has what notifications and the server address need', () => {
  const [, icon] = /smallIcon: '(\w+)'/.exec(appSource);
  assert.ok(existsSync(`android/app/src/main/res/drawable/${icon}.xml`));
  assert.match(manifest, /POST_NOTIFICATIONS/);
  assert.match(
    read('android/build.gradle'),
    /@notifee\/react-native\/android\/libs/,
  );
  assert.match(gradle, /dotenv\.gradle/);
});

test('a release is not signed with the debug key, backed up, or allowed plain HTTP', () => {
  assert.match(
    gradle,
    /release \{[^}]*signingConfig signingConfigs\.findByName\("release"\)/,
  );
  assert.match(manifest, /allowBackup="false"/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});

test('Android copies nothing to a new phone, where the secrets would have no keys', () => {
  const [, name] = /dataExtractionRules="@(xml\/\w+)"/.exec(manifest);
  const rules = read(`android/app/src/main/res/${name}.xml`);
  const [transfer] = /<device-transfer>.*<\/device-transfer>/s.exec(rules);
  for (const domain of ['root', 'file', 'database', 'sharedpref']) {
    assert.ok(transfer.includes(`<exclude domain="${domain}" path="."`));
  }
});

test('Android keeps a link that arrives before JavaScript has started', () => {
  assert.match(
    read('android/app/src/main/java/com/backflowrecorder/MainActivity.kt'),
    /fun onNewIntent\(intent: Intent\) \{\s*setIntent\(intent\)/,
  );
});

test('iOS starts from a scene, and raises every pod to its own oldest version', () => {
  assert.match(
    plist,
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.SceneDelegate</,
  );
  assert.match(xcode, /SceneDelegate\.swift in Sources \*\/,/);
  assert.match(sceneDelegate, /UIWindow\(windowScene:[^]*startReactNative/);
  assert.match(
    read('ios/Podfile'),
    /pods_project\.targets[^]*IPHONEOS_DEPLOYMENT_TARGET/,
  );
});

test('iOS declares why it links Photos, and the data that the server keeps', () => {
  assert.match(plist, /NSPhotoLibraryUsageDescription<\/key>\s*<string>\w/);
  const privacy = read('ios/BackflowRecorder/PrivacyInfo.xcprivacy');
  for (const type of ['Name', 'EmailAddress', 'OtherUserContent', 'DeviceID']) {
    assert.ok(privacy.includes(`>NSPrivacyCollectedDataType${type}<`), type);
  }
});

test('both projects carry the package’s version', () => {
  const {version} = JSON.parse(read('package.json'));
  const found = `${gradle}${xcode}`.matchAll(
    /(?:versionName "|MARKETING_VERSION = )([\d.]+)/g,
  );
  assert.deepEqual(
    [...found].map(match => match[1]),
    [version, version, version],
  );
});
