import { feedbackState } from '../../shared/feedback/feedback';
import { openSystemFlows } from '../../shared/navigation/system-flows';
import { discardPhotoCopies, holdPhotoCopies } from '../../shared/photo-copies';
import { pickPhoto } from './pick-photo';

function setUp() {
  let finishPick;
  const picked = new Promise((resolve) => (finishPick = resolve));
  const photoLibrary = {
    pick: jest.fn(() => picked),
    discardCopies: jest.fn(async () => undefined),
  };
  const scratchFiles = { list: async () => ['a.png', 'b.png'], remove: jest.fn() };
  return { services: { photoLibrary, scratchFiles }, photoLibrary, scratchFiles, finishPick };
}

test('a pick that outlives its flow is discarded when it arrives', async () => {
  const { services, photoLibrary, finishPick } = setUp();
  const endFlow = holdPhotoCopies(services);
  const pick = pickPhoto(services);
  endFlow();
  expect(photoLibrary.discardCopies).not.toHaveBeenCalled();
  finishPick({ uri: 'late.jpg', source: 'library' });
  await pick;
  expect(photoLibrary.discardCopies).toHaveBeenCalledTimes(1);
});

test('a late pick takes nothing from the next flow', async () => {
  const { services, photoLibrary, finishPick } = setUp();
  const pick = pickPhoto(services);
  const endNextFlow = holdPhotoCopies(services);
  finishPick(null);
  await pick;
  expect(photoLibrary.discardCopies).not.toHaveBeenCalled();
  endNextFlow();
  expect(photoLibrary.discardCopies).toHaveBeenCalledTimes(1);
});

test('one copy that can’t be deleted doesn’t keep the others', async () => {
  const { services, photoLibrary, scratchFiles } = setUp();
  photoLibrary.discardCopies.mockRejectedValue(new Error('busy'));
  scratchFiles.remove.mockRejectedValueOnce(new Error('busy'));
  await discardPhotoCopies(services);
  expect(scratchFiles.remove.mock.calls).toEqual([['a.png'], ['b.png']]);
});

test('the lock spares the picker, and a failed pick is explained', async () => {
  const { services, finishPick } = setUp();
  const pick = pickPhoto(services);
  expect(openSystemFlows.getState()).toBe(1);
  finishPick(Promise.reject(new Error('offline')));
  expect(await pick).toBeNull();
  expect(openSystemFlows.getState()).toBe(0);
  expect(feedbackState.getState().dialogs).toMatchObject([{ title: 'The photo didn’t open' }]);
});
