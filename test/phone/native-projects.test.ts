import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { dependencies } from '../../apps/mobile/package.json';

const ROOT = path.join(__dirname, '../..');
const APP = path.join(ROOT, 'apps/mobile');
const NATIVE_INPUTS = [
  'app.json',
  'package.json',
  'react-native.config.js',
  'assets',
  'modules',
  'plugins',
];

const project = mkdtempSync(path.join(tmpdir(), 'stickleaf-'));
const read = (file) => readFileSync(path.resolve(project, file), 'utf8');
const readXml = (file) => XML.parseXMLAsync(read(file));

function expo(tool, ...args) {
  return execFileSync(process.execPath, [path.join(ROOT, 'node_modules/expo/bin', tool), ...args], {
    cwd: project,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function autolink(system) {
  const list = (command, name) => JSON.parse(expo('autolinking', command, '-p', name, '--json'));
  const { modules, configuration } = list('resolve', system === 'ios' ? 'apple' : system);
  const others = Object.keys(list('react-native-config', system).dependencies);
  return { configuration, names: [...modules.map(({ packageName }) => packageName), ...others] };
}

const inLibrary = (name, file) => path.join(ROOT, 'node_modules', name, file);
const inAndroidLibraries = (file) =>
  linked.android.names.map((name) => inLibrary(name, `android/${file}`)).filter(existsSync);

/** Merges manifests as Gradle does, lowest priority first. */
async function androidPermissions(buildType) {
  const manifests = [
    ...inAndroidLibraries('src/main/AndroidManifest.xml'),
    'android/app/src/main/AndroidManifest.xml',
    `android/app/src/${buildType}/AndroidManifest.xml`,
  ];
  const permissions = new Set();
  for (const file of manifests) {
    for (const { $ } of (await readXml(file)).manifest['uses-permission'] ?? []) {
      const name = $['android:name'].replace('android.permission.', '');
      if ($['tools:node'] === 'remove') permissions.delete(name);
      else permissions.add(name);
    }
  }
  return [...permissions].sort();
}

let linked;

beforeAll(() => {
  for (const input of NATIVE_INPUTS) {
    cpSync(path.join(APP, input), path.join(project, input), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  expo('cli', 'prebuild', '--no-install');
  linked = { android: autolink('android'), ios: autolink('ios') };
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

test.each(['android', 'ios'])('every native library links on %s', (system) => {
  const native = Object.keys(dependencies).filter((name) => existsSync(inLibrary(name, system)));
  expect(native).toContain('onnxruntime-react-native');
  expect(native.filter((name) => !linked[system].names.includes(name))).toEqual([]);
});

describe('Android', () => {
  test('a release has no network, microphone, location or photo library', async () => {
    expect(await androidPermissions('release')).toEqual([
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'HIGH_SAMPLING_RATE_SENSORS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('a debug build can still reach Metro', async () => {
    expect(await androidPermissions('debug')).toContain('INTERNET');
  });

  test.each(['cloud-backup', 'device-transfer'])('a %s takes nothing', async (route) => {
    const { manifest } = await readXml('android/app/src/main/AndroidManifest.xml');
    const application = manifest.application[0].$;
    expect(application['android:allowBackup']).toBe('false');

    const resource = application['android:dataExtractionRules'].slice(1);
    const rules = await readXml(`android/app/src/main/res/${resource}.xml`);
    const domains = ['root', 'file', 'database', 'sharedpref'].flatMap((name) => [
      name,
      `device_${name}`,
    ]);
    const everything = [...domains, 'external'].map((domain) => ({ $: { domain, path: '.' } }));
    expect(rules['data-extraction-rules'][route]).toEqual([
      { exclude: expect.arrayContaining(everything) },
    ]);
  });

  test('no library brings ML Kit, Firebase or Play services', () => {
    const builds = ['build.gradle', 'build.gradle.kts'].flatMap(inAndroidLibraries);
    const withGoogle = builds.filter((file) => /mlkit|firebase|android\.gms/.test(read(file)));
    // The camera leaves its scanner out only when it is built from source with this property.
    const property = 'expo.camera.barcode-scanner-enabled';
    expect(withGoogle).toEqual([inLibrary('expo-camera', 'android/build.gradle')]);
    expect(read(withGoogle[0])).toContain(`findProperty('${property}')`);
    expect(read('android/gradle.properties')).toContain(`${property}=false`);
    expect(linked.android.configuration.buildFromSource).toContain('expo-camera');
  });

  test('the record store may grow past its 6 MB', () => {
    expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=1024');
  });
});

describe('iOS', () => {
  const readPlist = (file) => plist.parse(read(`ios/Stickleaf/${file}`));

  test('nothing reaches iCloud or the Files app', () => {
    const info = readPlist('Info.plist');
    expect(linked.ios.names).toContain('backup-exclusion');
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(info.UIFileSharingEnabled).toBeUndefined();
    expect(readPlist('Stickleaf.entitlements')).toEqual({});
  });

  test('each permission is explained in our words, and none is for sound or place', () => {
    const reasons = Object.entries(readPlist('Info.plist')).filter(([key]) => /Usage/.test(key));
    const ours = expect.stringMatching(/^Stickleaf /);
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: ours,
      NSFaceIDUsageDescription: ours,
      NSMotionUsageDescription: ours,
      NSPhotoLibraryUsageDescription: ours,
    });
  });

  test('the image manipulator is built from source, where its patch is', () => {
    expect(linked.ios.configuration.buildFromSource).toContain('expo-image-manipulator');
  });

  test('the privacy manifest is built in, and declares no tracking or collection', () => {
    expect(read('ios/Stickleaf.xcodeproj/project.pbxproj')).toContain(
      'PrivacyInfo.xcprivacy in Resources',
    );
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: expect.arrayContaining([
        expect.objectContaining({
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
        }),
      ]),
    });
  });
});
