// Compares the bundled table with the Python package "holidays". See docs/holidays.md.
import { execFileSync } from 'node:child_process';
import { bundledHolidaySource } from '../../apps/mobile/src/infrastructure/holidays/bundled-holiday-source';
import { yearsFrom } from './table-years';

/** The twenty most populous regions, then GB, CA and AU. */
const REGIONS = 'IN CN US ID PK NG BR BD RU ET MX JP EG PH CD VN IR TR DE TH GB CA AU'.split(' ');

/** Where the package's national list is only what every part of the country shares. */
const FULLER_LISTS: Partial<Record<string, string>> = {
  AU: 'subdiv="NSW"',
  CA: 'categories="government"',
  GB: 'subdiv="ENG"',
};

const [first = 2020, last = 2030] = process.argv.slice(2).map(Number);
const years = yearsFrom(first, last);

function secondSource(code: string): Map<string, string> {
  const options = `years=${JSON.stringify(years)}, language="en_US", ${FULLER_LISTS[code] ?? ''}`;
  const program = `import holidays, json
days = holidays.country_holidays("${code}", ${options})
print(json.dumps(sorted((str(day), name) for day, name in days.items())))`;
  return new Map(JSON.parse(execFileSync('python3', ['-c', program], { encoding: 'utf8' })));
}

async function compare(code: string): Promise<void> {
  const holidays = await Promise.all(years.map((year) => bundledHolidaySource.getYear(code, year)));
  const ours = new Map<string, string>(holidays.flat().map(({ date, name }) => [date, name]));
  const theirs = secondSource(code);
  const missing = [...theirs].filter(([date]) => !ours.has(date));
  const extra = [...ours].filter(([date]) => !theirs.has(date));

  const shared = theirs.size - missing.length;
  console.log(
    `${code}: ${shared} in both, ${missing.length} only there, ${extra.length} only here`,
  );
  for (const [date, name] of missing) console.log(`  - ${date} ${name}`);
  for (const [date, name] of extra) console.log(`  + ${date} ${name}`);
}

for (const code of REGIONS) void compare(code);
