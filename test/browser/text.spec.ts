import { openJuly } from '../seeding/july-journal';
import { shareOfColour } from './support/pixels';
import { expect, test } from './support/test';

const LETTERS = 'abcdefghi '.repeat(6).slice(0, 59);
const fieldOf = (page) => page.getByRole('textbox', { name: 'Sticker text' });

test.beforeEach(({ diary }) => openJuly(diary, '/', { '2027-07-17': [] }));

test('an emoji or a composed syllable counts as one character', async ({ diary, page }) => {
  const field = fieldOf(page);
  await diary.press('Add text');
  await field.fill(LETTERS);
  await page.keyboard.insertText('👨‍👩‍👧');
  await expect(field).toHaveValue(`${LETTERS}👨‍👩‍👧`);
  await expect(page.getByText('60/60')).toBeVisible();

  const keyboard = await page.context().newCDPSession(page);
  async function compose(...stages) {
    for (const text of stages) {
      const caret = { selectionStart: text.length, selectionEnd: text.length };
      await keyboard.send('Input.imeSetComposition', { text, ...caret });
    }
    await keyboard.send('Input.insertText', { text: stages.at(-1) });
  }
  await field.fill(LETTERS);
  await compose('ㅎ', '하', '한');
  await compose('ㄱ', '그', '글');
  await expect(field).toHaveValue(`${LETTERS}한`);
  await expect(page.getByText('60/60')).toBeVisible();

  await field.fill(LETTERS.slice(1));
  await compose('zh', 'zhong', 'zhong guo', '中国');
  await expect(field).toHaveValue(`${LETTERS.slice(1)}中国`);
});

test('typing into the middle of a full text keeps its end and the caret', async ({
  diary,
  page,
}) => {
  const field = fieldOf(page);
  await diary.press('Add text');
  await field.fill(`${LETTERS}! and the rest of a long paste`);
  for (const key of ['Home', 'ArrowRight', 'X', 'Y']) await field.press(key);
  await expect(field).toHaveValue(`${LETTERS}!`);
  await field.press('Backspace');
  await expect(field).toHaveValue(`${LETTERS.slice(1)}!`);
});

test('text is trimmed, never saved empty, and reopens for editing', async ({ diary, page }) => {
  await diary.addNote(' \u200B ');
  await expect(diary.placements).toHaveCount(0);
  await diary.addNote('  <b>tea</b> & cake ');
  await expect(diary.placements).toHaveAttribute('aria-label', '<b>tea</b> & cake');

  await diary.placements.dblclick();
  await fieldOf(page).fill('coffee');
  await diary.press('Done');
  await expect(diary.placements).toHaveAttribute('aria-label', 'coffee');

  await diary.press('Edit text');
  await fieldOf(page).fill('');
  await diary.press('Done');
  await expect(diary.button('coffee')).toBeVisible();
});

test('Cancel asks before it throws typed text away', async ({ diary, page }) => {
  await diary.press('Add text');
  await fieldOf(page).fill('half a thought');
  await diary.press('Cancel');
  await diary.press('Keep writing');
  await expect(fieldOf(page)).toHaveValue('half a thought');
  await diary.press('Cancel');
  await diary.press('Discard');
  await expect(fieldOf(page)).toBeHidden();
  await expect(diary.placements).toHaveCount(0);
});

test('emoji and other scripts draw as themselves', async ({ diary, page }) => {
  await diary.press('Add text');
  const preview = page.getByTestId('note-preview');
  const image = preview.locator('img').last();
  const drawn = async (text) => {
    const before = (await image.getAttribute('src'))!;
    await fieldOf(page).fill(text);
    // Two letters that no font has would both draw as the same box.
    await expect(image, text).not.toHaveAttribute('src', before);
  };
  for (const pair of ['这们', 'あカ', '한글', 'ЖЯ', 'λΩ', 'عش', 'שא', 'कम', 'กน', '★♡', '→♪']) {
    for (const letter of pair) await drawn(letter);
  }
  await drawn('🟦');
  await expect.poll(() => shareOfColour(preview, '#1976D2')).toBeGreaterThan(0);
});

test('the editor is whole in what a keyboard leaves of a small phone', async ({ diary, page }) => {
  await diary.press('Add text');
  await page.setViewportSize({ width: 320, height: 300 });
  await fieldOf(page).fill('still here');
  await expect(page.getByRole('radio')).toHaveCount(16);
  for (const name of ['Script', 'Pink']) await page.getByRole('radio', { name }).click();
  for (const part of [diary.button('Done'), fieldOf(page), page.getByTestId('note-preview')]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  expect((await page.getByTestId('note-preview').boundingBox())!.height).toBeGreaterThan(60);
});
