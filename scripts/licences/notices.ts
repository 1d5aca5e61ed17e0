import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { shippedPackages, type InstalledPackage } from './shipped-packages';

export interface Notice {
  group: 'Cutout model' | 'Holiday data' | 'Fonts' | 'Libraries';
  name: string;
  licence: string;
  text: string;
}

const FONT_SCOPE = '@expo-google-fonts/';

const installedFile = (file: string): string => readFileSync(`node_modules/${file}`, 'utf8');

/** For MIT packages that are published without their licence file. Others name their author. */
const COPYRIGHT_HOLDERS: [RegExp, string][] = [
  [/^onnxruntime-/, 'Microsoft Corporation'],
  [
    /^(@react-native\/|metro-|hermes-|(client|server)-only$)/,
    'Meta Platforms, Inc. and affiliates.',
  ],
];

function mitLicence(holder: string): string {
  return installedFile('react/LICENSE').replace(/^Copyright .+$/m, `Copyright (c) ${holder}`);
}

function licenceText({ folder, name, license, author }: InstalledPackage): string {
  const files = readdirSync(folder).filter((file) => /^(licen[cs]e(?!_font)|notice)/i.test(file));
  if (files.length > 0) {
    return files.map((file) => readFileSync(path.join(folder, file), 'utf8')).join('\n\n');
  }
  const holder =
    COPYRIGHT_HOLDERS.find(([names]) => names.test(name))?.[1] ??
    (typeof author === 'object' ? author.name : author);
  if (license !== 'MIT' || !holder) throw new Error(`Found no licence text for ${name}`);
  return mitLicence(holder);
}

function libraryNotice(library: InstalledPackage): Notice {
  const { name, license = 'See its text' } = library;
  // These hold Skia itself, compiled, and only its browser build carries Skia's licence file.
  if (name.startsWith('react-native-skia-')) {
    const text = installedFile('canvaskit-wasm/LICENSE');
    return { group: 'Libraries', name, licence: 'BSD-3-Clause', text };
  }
  return { group: 'Libraries', name, licence: license, text: licenceText(library) };
}

function fontNotice({ name, license = '' }: InstalledPackage): Notice {
  const { family } = JSON.parse(installedFile(`${name}/metadata.json`));
  // Its copyright line is only inside the font file.
  const copyright = family === 'Permanent Marker' ? 'Copyright (c) 2010 by Font Diner, Inc.' : '';
  return {
    group: 'Fonts',
    name: family,
    licence: license.replace('MIT AND ', ''),
    text: `${copyright}\n\n${installedFile(`${name}/LICENSE_FONT`)}`,
  };
}

function modelNotice(): Notice {
  const apacheLicence = installedFile(`${FONT_SCOPE}permanent-marker/LICENSE_FONT`);
  return {
    group: 'Cutout model',
    name: 'U²-Netp',
    licence: 'Apache-2.0',
    text: `U²-Netp finds the subject of a photo. It is by Xuebin Qin and others
      (https://github.com/xuebinqin/U-2-Net), in the ONNX form published by rembg.

      ${apacheLicence}`,
  };
}

function holidayNotices(): Notice[] {
  const [, sources = ''] = installedFile('date-holidays/LICENSE').split(/<\/?attribution>/);
  return [
    {
      group: 'Holiday data',
      name: 'date-holidays',
      licence: 'CC BY-SA 4.0',
      text: `Holidays come from date-holidays, by commenthol and its contributors
        (https://github.com/commenthol/date-holidays), under the Creative Commons
        Attribution-ShareAlike 4.0 licence (https://creativecommons.org/licenses/by-sa/4.0/).

        Stickleaf turned its rules into dates, and corrected, renamed and added some holidays. The
        changed table is under the same licence, and comes without warranty.

        The data draws on these Wikipedia articles, under CC BY-SA 3.0:

        ${sources.replaceAll('\n', '\n\n')}`,
    },
    {
      group: 'Holiday data',
      name: 'Vacanza holidays',
      licence: 'MIT',
      text: `The dates of Thailand’s Buddhist holidays, and of Nyepi and Vesak in Indonesia, come
        from https://github.com/vacanza/holidays.

        ${mitLicence('Vacanza Team and individual contributors, dr-prodigy and ryanss')}`,
    },
  ];
}

export function collectNotices(): Notice[] {
  const packages = shippedPackages();
  const fonts = packages.filter(({ name }) => name.startsWith(FONT_SCOPE));
  return [
    modelNotice(),
    ...holidayNotices(),
    ...fonts.map(fontNotice),
    ...packages.map(libraryNotice),
  ];
}
