import { act, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { TouchUpCanvas } from '../../apps/mobile/src/features/cutout/repair/touch-up-canvas';
import { createPhone, launch } from './support/launch';
import { press, settle, setUpScreenTests } from './support/user';

setUpScreenTests();

const shownUri = () =>
  within(screen.getByTestId('sticker-preview')).UNSAFE_getByType(Image).props.source;
const offered = () =>
  ['Use sticker', 'Choose subject', 'Touch up', 'Use whole photo'].filter((name) =>
    screen.queryByRole('button', { name }),
  );

async function pickPhoto(phone) {
  await launch(phone);
  for (const name of ['Add sticker', 'Library']) await press(name);
}

/** Opens a preview whose second pass ends only when the returned function is called. */
async function previewWithLatePass() {
  const phone = await createPhone();
  const photo = await phone.cutout.open();
  const first = await phone.cutout.extract();
  const cutIn = (pngPath) =>
    phone.scratchFiles.write(pngPath, '').then(() => ({ ...first, pngPath }));
  let finish;
  photo.refine = () => new Promise((resolve) => (finish = resolve));
  photo.touchUp = (mask) => ({ ...mask, rings: [...mask.rings] });
  photo.cut = () => cutIn('touched.png');
  await pickPhoto(phone);
  return async () => {
    finish(cutIn('late.png'));
    await settle();
  };
}

test('the first pass shows at once, and the second replaces it', async () => {
  const finishLatePass = await previewWithLatePass();
  expect(shownUri()).toContain('fixed.png');
  await finishLatePass();
  expect(shownUri()).toContain('late.png');
});

test('a late pass never replaces touch-ups', async () => {
  const finishLatePass = await previewWithLatePass();
  await press('Touch up');
  act(() => screen.UNSAFE_getByType(TouchUpCanvas).props.onTouch({ tool: 'tap' }));
  await press('Done');
  await finishLatePass();
  expect(shownUri()).toContain('touched.png');
});

test.each([
  ['none', ['Choose subject', 'Use whole photo'], 1],
  ['unsupported', ['Use whole photo'], 0],
])('"%s" offers only %j', async (cutout, names, counted) => {
  const phone = await createPhone({ cutout });
  const track = jest.spyOn(phone.analytics, 'track');
  await pickPhoto(phone);
  expect(offered()).toEqual(names);
  expect(track.mock.calls.filter(([name]) => name === 'noSubjectFound')).toHaveLength(counted);
});

test('a save that fails says so, and keeps the sticker for another try', async () => {
  const phone = await createPhone();
  jest.spyOn(await phone.cutout.open(), 'toDraft').mockRejectedValueOnce(new Error('No space'));
  await pickPhoto(phone);
  await press('Use sticker');
  expect(screen.getByText('The sticker wasn’t saved')).toBeOnTheScreen();
  for (const name of ['OK', 'Use sticker']) await press(name);
  expect(screen.getByTestId('placement')).toBeOnTheScreen();
});
