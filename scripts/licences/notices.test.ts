import { works } from '../../apps/mobile/src/features/settings/licences.generated.json';
import { collectNotices } from './notices';

const listOf = (notices) => notices.map(({ name, licence }) => `${name}: ${licence}`);

test('About lists what is installed (if not, run `npm run generate:licences`)', () => {
  expect(listOf(works)).toEqual(listOf(collectNotices()));
});
