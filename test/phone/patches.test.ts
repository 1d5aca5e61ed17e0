import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(__dirname, '../..');
const read = (file) => readFileSync(path.join(ROOT, file), 'utf8');

test.each(readdirSync(path.join(ROOT, 'patches')))('%s is applied', (patch) => {
  const diffs = read(`patches/${patch}`)
    .split(/^diff --git /m)
    .slice(1);
  expect(diffs).not.toEqual([]);
  for (const diff of diffs) {
    const [header, ...hunks] = diff.split(/^@@.*\n/m);
    const installed = read(header.match(/^\+\+\+ b\/(.+)$/m)[1]);
    for (const hunk of hunks) {
      const patched = hunk.replace(/^[-\\].*\n/gm, '').replace(/^./gm, '');
      expect(installed).toContain(patched.trimEnd());
    }
  }
});

test('both systems take the model runtime of 1.24, which has no telemetry', () => {
  const gradle = read('node_modules/onnxruntime-react-native/android/build.gradle');
  const podspec = read('node_modules/onnxruntime-react-native/onnxruntime-react-native.podspec');
  expect(gradle).toMatch(/:onnxruntime-android:1\.24\.\d+@aar/);
  expect(podspec).toMatch(/"onnxruntime-c", "1\.24\.\d+"/);
});
