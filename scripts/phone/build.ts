// Exports the iOS and Android bundles into dist/phone, and checks what went into them.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { straysAmong } from './strays';

interface Metadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string; assets: { ext: string }[] }>;
}

const ROOT = path.join(__dirname, '../..');
const OUTPUT = path.join(ROOT, 'dist/phone');

const readOutput = (file: string): unknown =>
  JSON.parse(readFileSync(path.join(OUTPUT, file), 'utf8'));

const flags = ['--source-maps', '--output-dir', OUTPUT];
// Hermes has no compiler for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') flags.push('--no-bytecode');

execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...flags], {
  cwd: path.join(ROOT, 'apps/mobile'),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});

const { fileMetadata } = readOutput('metadata.json') as Metadata;
for (const system of ['ios', 'android'] as const) {
  const { bundle, assets } = fileMetadata[system];
  const { sources } = readOutput(`${bundle}.map`) as { sources: string[] };
  assert(sources.includes('/apps/mobile/app/_layout.tsx'), `The ${system} bundle has no routes`);
  assert(
    assets.some(({ ext }) => ext === 'onnx'),
    `The ${system} bundle has no cutout model`,
  );
  const strays = straysAmong(sources);
  assert(strays.length === 0, `The ${system} bundle holds development code:\n${strays.join('\n')}`);
  console.log(`${system}: ${sources.length} modules, none of them development code`);
}
