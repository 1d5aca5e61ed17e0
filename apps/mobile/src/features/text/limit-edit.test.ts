import { limitEdit, mayBeSpelling } from './limit-edit';

const letters = (count) => 'abcdefghij'.repeat(8).slice(0, count);

test('text within the limit is untouched', () => {
  expect(limitEdit('', letters(60))).toEqual({ text: letters(60) });
});

test('a 61st character is refused', () => {
  expect(limitEdit(letters(60), `${letters(60)}!`).text).toBe(letters(60));
});

test('a paste is cut at 60', () => {
  expect(limitEdit('', letters(70))).toEqual({ text: letters(60), caret: 60 });
});

test('an emoji of several code points is one character, and is never split', () => {
  const family = '👨‍👩‍👧';
  expect(limitEdit(letters(59), letters(59) + family).text).toBe(letters(59) + family);
  expect(limitEdit('', family.repeat(61)).text).toBe(family.repeat(60));
});

test('a Korean syllable can be composed in the last place', () => {
  const typed = ['ㅎ', '하', '한'].reduce(
    (text, syllable) => limitEdit(text, letters(59) + syllable).text,
    letters(59),
  );
  expect(typed).toBe(`${letters(59)}한`);
});

test('typing into the middle of a full text keeps its end, and the caret stays', () => {
  const full = letters(60);
  expect(limitEdit(full, `${full.slice(0, 5)}X${full.slice(5)}`)).toEqual({ text: full, caret: 5 });
});

test('a paste over everything is cut at its own end, even if it ends as the old text did', () => {
  const old = 'Beach today.';
  expect(limitEdit(old, `${letters(70)} today.`, old.length).text).toBe(letters(60));
});

test('one character can’t hold an endless stack of accents', () => {
  expect(limitEdit('', `e${'\u0301'.repeat(20_000)}`).text).toHaveLength(16);
});

test('only keystrokes in Chinese or Japanese may be a word being spelled out', () => {
  const chinese = '天'.repeat(57);
  expect(mayBeSpelling(`${chinese}zho`, `${chinese}zhon`)).toBe(true);
  expect(mayBeSpelling(chinese, chinese + letters(10))).toBe(false);
  expect(mayBeSpelling(letters(60), letters(61))).toBe(false);
});

test('a paste into the middle takes only the room that is left', () => {
  const text = letters(58);
  expect(limitEdit(text, `${text.slice(0, 5)}WXYZ${text.slice(5)}`)).toEqual({
    text: `${text.slice(0, 5)}WX${text.slice(5)}`,
    caret: 7,
  });
});
