import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { packHolidays } from '../../apps/mobile/src/infrastructure/holidays/holiday-packing';
import { regionHolidays } from './region-holidays';

const TABLE = 'apps/mobile/src/infrastructure/holidays/holiday-table.generated.json';

async function generate(): Promise<void> {
  // Loaded as an ES module, because its CommonJS build throws on the Chinese calendar.
  const { default: Holidays } = await import('date-holidays');
  const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const regions = Object.entries(new Holidays().getCountries('en'))
    .map(([code, name]) => ({
      code,
      name: regionNames.of(code) ?? name,
      holidays: packHolidays(regionHolidays(Holidays, code)),
    }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));

  const rows = regions.map((region) => JSON.stringify(region)).join(',\n');
  const version = createHash('sha256').update(rows).digest('hex').slice(0, 12);
  const json = `{"version":"${version}","regions":[\n${rows}\n]}\n`;
  writeFileSync(TABLE, json);
  console.log(`${regions.length} regions, ${Math.round(Buffer.byteLength(json) / 1000)} kB`);
}

void generate();
