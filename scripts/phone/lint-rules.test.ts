import path from 'node:path';
import { ESLint } from 'eslint';
import config from '../../eslint.config';

const eslint = new ESLint({
  cwd: path.join(__dirname, '../..'),
  overrideConfigFile: true,
  overrideConfig: config,
});

async function complaints(file, code) {
  const [result] = await eslint.lintText(code, { filePath: `apps/mobile/src/shared/${file}` });
  return result.messages
    .filter(({ ruleId }) => ruleId !== 'import/no-unresolved')
    .map(({ message }) => message);
}

jest.setTimeout(120_000);

test.each([
  ['a.ts', '[2, 1].toSorted();', 'Hermes'],
  ['a.ts', 'new Intl.Segmenter();', 'Hermes'],
  ['a.ts', 'crypto.randomUUID();', 'Hermes'],
  ['a.ts', 'new Map().keys().map(String);', 'Hermes'],
  ['a.ts', "fetch('/');", 'Nothing leaves'],
  ['a.ts', "globalThis.fetch('/');", 'Nothing leaves'],
  ['a.ts', "console.log('a note');", 'console'],
  ['a.ts', "export { Alert } from 'react-native';", 'above the lock'],
  ['a.tsx', "import { Image } from 'expo-image';\nexport const a = <Image />;", 'cachePolicy'],
  ['a.ts', "'worklet';", 'Name this file'],
  ['a.worklet.ts', 'export const a = 1;', 'Start this file'],
  ['a.worklet.ts', "'worklet';\nimport { b } from './b';\nb();", 'only other worklet'],
  ['a.worklet.ts', "'worklet';\nexport { b } from './b';", 'only other worklet'],
  [
    'a.worklet.ts',
    "'worklet';\nexport const a = (): void => b();\nfunction b() {}",
    'before it was',
  ],
  ['a.worklet.ts', "'worklet';\nconst B = 1;\nexport const a = (b = B): number => b;", 'defaults'],
  ['a.worklet.ts', "'worklet';\nlet b = 0;\nexport const a = (): number => b++;", 'own copy'],
])('%s may not hold %j', async (file, code, complaint) => {
  expect(await complaints(file, code)).toEqual([expect.stringContaining(complaint)]);
});

test('a worklet file may import types and other worklet files', async () => {
  const code = `'worklet';
    import type { Point } from '@stickleaf/types';
    import { b } from './b.worklet';
    export const a = (point: Point): number[] => Object.values(point).map(b);`;
  expect(await complaints('a.worklet.ts', code)).toEqual([]);
});
