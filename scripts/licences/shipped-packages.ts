import { existsSync, readFileSync, realpathSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

export interface InstalledPackage {
  folder: string;
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

/** Expo and React Native depend on these, but they run only on the computer that builds the app. */
const BUILD_TOOLS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|config-plugins|env|fingerprint|image-utils|local-build-.+|metro|metro-config)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@types\/|babel-)/,
  /^(commander|convert-source-map|expo-modules-autolinking|metro-source-map|react-devtools-core)$/,
  /^(tinyglobby|ws|xml2js|yargs)$/,
];

function readPackage(folder: string): InstalledPackage {
  return { ...JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8')), folder };
}

// `require.resolve` can't be used: many packages don't export their package.json.
function findPackage(name: string, from: string): string {
  const folder = createRequire(path.join(from, 'package.json'))
    .resolve.paths(name)
    ?.map((modules) => path.join(modules, name))
    .find(existsSync);
  if (!folder) throw new Error(`${name} is not installed`);
  return realpathSync(folder);
}

/** What the phone app depends on, directly or not, less the build tools and our own packages. */
export function shippedPackages(): InstalledPackage[] {
  const app = path.resolve('apps/mobile');
  const found = new Map([[app, readPackage(app)]]);
  for (const { folder, dependencies = {} } of found.values()) {
    for (const name of Object.keys(dependencies)) {
      if (BUILD_TOOLS.some((pattern) => pattern.test(name))) continue;
      const next = findPackage(name, folder);
      if (!found.has(next)) found.set(next, readPackage(next));
    }
  }
  const byName = new Map(Array.from(found.values(), (installed) => [installed.name, installed]));
  return [...byName.values()]
    .filter(({ name }) => !name.startsWith('@stickleaf/'))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));
}
