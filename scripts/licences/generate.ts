import { writeFileSync } from 'node:fs';
import { collectNotices } from './notices';

const FILE = 'apps/mobile/src/features/settings/licences.generated.json';

/** Licence files are wrapped for a terminal. A phone wraps each paragraph itself. */
function unwrap(text: string): string {
  return text
    .replace(/^\/\/|^\s*[-=]{4,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}

const notices = collectNotices().map((notice) => ({ ...notice, text: unwrap(notice.text) }));
const texts = [...new Set(notices.map(({ text }) => text))];
const works = notices.map(({ text, ...work }) => ({ ...work, textIndex: texts.indexOf(text) }));

const rows = (items: unknown[]): string => items.map((item) => JSON.stringify(item)).join(',\n');
writeFileSync(FILE, `{"works":[\n${rows(works)}\n],"texts":[\n${rows(texts)}\n]}\n`);
console.log(`${works.length} works under ${texts.length} different notices`);
