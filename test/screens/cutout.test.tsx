import { PhotoError } from '@stickleaf/types';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AccessibilityInfo } from 'react-native';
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

const undoButton = () => screen.queryByRole('button', { name: 'Undo' });
const question = () => screen.queryByText('Discard your touch-ups?');
const spoken = AccessibilityInfo.announceForAccessibility;

beforeEach(() => spoken.mockClear());

async function startTouchingUp() {
  await press('Touch up');
  act(() => screen.UNSAFE_getByType(TouchUpCanvas).props.onTouch({ tool: 'tap' }));
}

async function drawBox() {
  await press('Choose subject');
  fireEvent(screen.getByTestId('photo-canvas'), 'box', { x: 0, y: 0, width: 50, height: 50 });
  await settle();
}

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
  photo.extractWithin = () => cutIn('boxed.png');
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
  await startTouchingUp();
  await press('Done');
  await finishLatePass();
  expect(shownUri()).toContain('touched.png');
});

test('Undo goes back through a box and touch-ups to the automatic cut', async () => {
  const finishLatePass = await previewWithLatePass();
  expect(undoButton()).toBeNull();
  await startTouchingUp();
  await press('Done');
  await drawBox();
  await finishLatePass();
  expect(shownUri()).toContain('boxed.png');

  await press('Undo');
  expect(shownUri()).toContain('touched.png');
  for (const name of ['Undo', 'Discard']) await press(name);
  expect(shownUri()).toContain('late.png');
  expect(undoButton()).toBeNull();
  await press('Cancel');
  expect(screen.queryByLabelText('New sticker', { includeHiddenElements: true })).toBeNull();
});

test('touch-ups are not thrown away unasked, even from beneath a box', async () => {
  await previewWithLatePass();
  await startTouchingUp();
  await press('Done');
  await drawBox();
  for (const name of ['Cancel', 'Retry', 'Use whole photo']) {
    await press(name);
    expect(question()).toBeOnTheScreen();
    await press('Keep');
  }
});

test('VoiceOver’s escape asks about touch-ups, and leaves only the editor', async () => {
  await previewWithLatePass();
  await startTouchingUp();
  fireEvent(screen.getByRole('button', { name: 'Done' }), 'accessibilityEscape');
  await settle();
  await press('Discard');
  expect(shownUri()).toContain('fixed.png');
});

test('each step is spoken, and the automatic cut points to Choose subject', async () => {
  await previewWithLatePass();
  await drawBox();
  expect(spoken.mock.calls.flat().slice(-4)).toEqual([
    'Your sticker. Missing a part? Choose the subject.',
    'Choose subject. Drag a box around it.',
    'Cutting it out…',
    'Your sticker',
  ]);
});

test.each([
  ['No subject found', async () => 'none'],
  ['This photo can’t be read', () => Promise.reject(new PhotoError('unreadable'))],
])('"%s" is spoken', async (title, extract) => {
  const phone = await createPhone();
  phone.cutout.extract = extract;
  await pickPhoto(phone);
  expect(spoken).toHaveBeenLastCalledWith(expect.stringContaining(title));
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
