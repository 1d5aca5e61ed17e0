import { deletionQuestion } from './deletion-question';

test.each([
  [0, 'isn’t on any page.'],
  [1, 'from 1 page.'],
  [3, 'from 3 pages.'],
])('names %i pages', (pages, words) => {
  expect(deletionQuestion(pages).message).toContain(words);
});
