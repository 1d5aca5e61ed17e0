import { spellHangul } from './spell-hangul';

const PLAIN_ASCII = /^[ -&(-~]*$/;

// Only marks that writers freely leave out: accents, Hebrew and Arabic vowel points, the Arabic
// stretch, emoji style selectors and apostrophes. Kana, Thai and Indic marks change the word.
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670\ufe0e\ufe0f]|[\u0640'‘’ʼ]/g;

/** Letters that Unicode doesn't take apart. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const UNPLAIN_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const KATAKANA = /[ァ-ヶ]/g;
const toHiragana = (katakana: string): string => String.fromCharCode(katakana.charCodeAt(0) - 0x60);

/** The form in which texts are compared: no case, no accents, one kind of kana, Korean by key. */
export function foldText(text: string): string {
  // Normalising calls out of Hermes into the system, so the common case skips it.
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('и\u0306', 'й') // A letter of its own, unlike ё.
    .replace(OPTIONAL_MARKS, '')
    .replace(UNPLAIN_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(KATAKANA, toHiragana)
    .normalize('NFC');
  return spellHangul(folded);
}

export function wordsOf(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Words match anywhere and in any order, so scripts without spaces need nothing special. */
export function hasEveryWord(foldedText: string, words: readonly string[]): boolean {
  for (const word of words) if (!foldedText.includes(word)) return false;
  return true;
}
