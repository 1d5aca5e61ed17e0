import { shrinkToFit } from './shrink-to-fit';

test.each([
  [4032, 3024, 1024, 768],
  [8000, 16000, 512, 1024],
  [640, 480, 640, 480],
  [30000, 2, 1024, 1],
])('%i × %i becomes %i × %i', (fromWidth, fromHeight, width, height) => {
  expect(shrinkToFit({ width: fromWidth, height: fromHeight }, 1024)).toEqual({ width, height });
});
