import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { NativeModules, Platform } from 'react-native';
import { excludeFromBackup } from '../../apps/mobile/modules/backup-exclusion';
import { createPhoneFiles } from '../../apps/mobile/src/infrastructure/phone/phone-files';
import { phoneKeyValues } from '../../apps/mobile/src/infrastructure/phone/phone-key-values';
import { phoneLock } from '../../apps/mobile/src/infrastructure/phone/phone-lock';
import { loadPhoneSubjectModel } from '../../apps/mobile/src/infrastructure/phone/phone-subject-model';

jest.mock('../../apps/mobile/modules/backup-exclusion');
jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');

beforeEach(() => jest.clearAllMocks());

// These run on the in-memory file system that expo-file-system ships for Jest.
describe('files', () => {
  const root = new Directory(Paths.document, 'journal');
  let files;
  beforeEach(() => {
    files = createPhoneFiles('document', 'journal');
  });
  afterEach(() => root.delete());

  test('what is written can be read, listed and shown', async () => {
    await files.write('a/b/50% café.json', '한글 🌿');
    await files.write('a/image.png', new Uint8Array([1, 2, 3]));
    expect(await files.readText('a/b/50% café.json')).toBe('한글 🌿');
    expect([...(await files.readBytes('a/image.png'))]).toEqual([1, 2, 3]);
    expect(await files.list('')).toEqual(['a']);
    expect(await files.list('a/b')).toEqual(['50% café.json']);
    expect(await files.uri('a/image.png')).toBe(`${Paths.document.uri}journal/a/image.png`);
  });

  test('text that was cut inside a character can still be read', async () => {
    // As on iOS. The in-memory file system would forgive it.
    const text = jest.spyOn(File.prototype, 'text').mockRejectedValue(new Error('Not UTF-8'));
    await files.write('torn', new TextEncoder().encode('한글 🌿').slice(0, -1));
    expect(await files.readText('torn')).toBe('한글 \ufffd');
    text.mockRestore();
  });

  test('what is missing is no error', async () => {
    await files.remove('gone');
    expect(await files.list('gone')).toEqual([]);
    for (const read of [files.readText, files.readBytes, files.uri]) {
      expect(await read('gone')).toBeNull();
    }
  });

  test('a move makes missing folders, and never lands on what exists', async () => {
    await files.write('one/page', 'first');
    await files.write('two/page', 'second');
    await expect(files.move('one/page', 'two/page')).rejects.toThrow('Cannot move');
    await expect(files.move('one', 'two')).rejects.toThrow('Cannot move');

    await files.move('one/page', 'new/file');
    expect(await files.readText('new/file')).toBe('first');
    await files.remove('two');
    expect((await files.list('')).sort()).toEqual(['new', 'one']);
  });

  test('a folder is moved to a missing name in an existing folder', async () => {
    // A phone renames it then. The in-memory file system can't, so only the call is checked.
    const move = jest.spyOn(Directory.prototype, 'move').mockResolvedValueOnce();
    await files.write('one/page', 'first');
    await files.move('one', 'bin/old');
    const [{ name, exists, parentDirectory }] = move.mock.lastCall;
    expect([name, exists, parentDirectory.exists]).toEqual(['old', false, true]);
  });

  test('the folder is kept from backups at each launch, and when it is made anew', async () => {
    await files.write('page', 'first');
    await files.write('page', 'second');
    expect(excludeFromBackup.mock.calls).toEqual([[root.uri]]);

    await createPhoneFiles('document', 'journal').readText('page');
    expect(excludeFromBackup).toHaveBeenCalledTimes(2);

    await files.remove('');
    await files.write('page', 'third');
    expect(excludeFromBackup).toHaveBeenCalledTimes(3);
  });
});

describe('key values', () => {
  const records = { short: '[\n{"text":"한글 🌿 "}\n]', long: JSON.stringify('a'.repeat(2000)) };
  beforeEach(async () => {
    for (const [key, text] of Object.entries(records)) await phoneKeyValues.setItem(key, text);
  });

  test('a record reads back as it was written, until it is removed', async () => {
    expect(await phoneKeyValues.multiGet(['short', 'long'])).toEqual(Object.entries(records));
    await phoneKeyValues.multiRemove(['short']);
    expect(await phoneKeyValues.multiGet(['short'])).toEqual([['short', null]]);
    expect(await phoneKeyValues.getAllKeys()).toEqual(['long']);
  });

  test('no record is short enough for iOS to keep it in the manifest', async () => {
    const source = 'node_modules/@react-native-async-storage/async-storage/ios/RNCAsyncStorage.mm';
    const [, threshold] = /RCTInlineValueThreshold = (\d+)/.exec(readFileSync(source, 'utf8'));
    expect((await AsyncStorage.getItem('short')).length).toBeGreaterThan(Number(threshold));
  });
});

describe('lock', () => {
  test('a passcode is enough, with no face or fingerprint', async () => {
    getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel.SECRET);
    expect(await phoneLock.isSetUp()).toBe(true);
    getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel.NONE);
    expect(await phoneLock.isSetUp()).toBe(false);
  });

  test('a cancelled check is no pass', async () => {
    authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
    expect(await phoneLock.authenticate('Unlock')).toBe(false);
  });

  test('the app switcher is covered by the call that this system has', async () => {
    const [cover, uncover] = Platform.select({
      ios: [
        ScreenCapture.enableAppSwitcherProtectionAsync,
        ScreenCapture.disableAppSwitcherProtectionAsync,
      ],
      android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
    });
    await phoneLock.hideFromAppSwitcher(true);
    expect(cover).toHaveBeenCalled();
    expect(uncover).not.toHaveBeenCalled();
    await phoneLock.hideFromAppSwitcher(false);
    expect(uncover).toHaveBeenCalled();
  });
});

describe('model', () => {
  test('is unsupported where the runtime isn’t linked', async () => {
    NativeModules.Onnxruntime = undefined;
    expect(await loadPhoneSubjectModel()).toBe('unsupported');
  });

  test('loads from a decoded path, and runs through the runtime’s own JavaScript', async () => {
    const mask = new Float32Array(320 * 320);
    const session = {
      inputMetadata: [{ name: 'input.1' }],
      outputMetadata: [{ name: '1959' }],
      loadModel: jest.fn(),
      run: async () => ({ 1959: { type: 'float32', data: mask, dims: [1, 1, 320, 320] } }),
    };
    NativeModules.Onnxruntime = {
      install() {
        globalThis.OrtApi = {
          initOrtOnce() {},
          listSupportedBackends: () => [{ name: 'cpu' }],
          createInferenceSession: () => session,
        };
      },
    };
    jest
      .spyOn(Asset.prototype, 'downloadAsync')
      .mockResolvedValue({ localUri: 'file:///My%20Apps/model.onnx' });

    const model = await loadPhoneSubjectModel();
    expect(session.loadModel.mock.lastCall[0]).toBe('file:///My Apps/model.onnx');
    expect(await model.run(new Float32Array(3 * 320 * 320))).toBe(mask);
  });
});
