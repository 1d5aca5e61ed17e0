const SYLLABLES = /[가-힣]/g;
const FIRST_SYLLABLE = 0xac00;
const FIRST_INITIAL = 0x1100;

/** NFKD gives a consonant the code that it has at the start of a syllable. */
const keysOf = (list: string): string[] => list.normalize('NFKD').split(',');

// In Unicode's order.
const VOWELS = keysOf(
  'ㅏ,ㅐ,ㅑ,ㅒ,ㅓ,ㅔ,ㅕ,ㅖ,ㅗ,ㅗㅏ,ㅗㅐ,ㅗㅣ,ㅛ,ㅜ,ㅜㅓ,ㅜㅔ,ㅜㅣ,ㅠ,ㅡ,ㅡㅣ,ㅣ',
);
const FINALS = keysOf(
  ',ㄱ,ㄲ,ㄱㅅ,ㄴ,ㄴㅈ,ㄴㅎ,ㄷ,ㄹ,ㄹㄱ,ㄹㅁ,ㄹㅂ,ㄹㅅ,ㄹㅌ,ㄹㅍ,ㄹㅎ,ㅁ,ㅂ,ㅂㅅ,ㅅ,ㅆ,ㅇ,ㅈ,ㅊ,ㅋ,ㅌ,ㅍ,ㅎ',
);

/** Spells syllables as the keys that type them, since a keyboard shows 컾 on the way to 커피. */
export function spellHangul(text: string): string {
  return text.replace(SYLLABLES, (syllable) => {
    const index = syllable.charCodeAt(0) - FIRST_SYLLABLE;
    const opening = Math.floor(index / FINALS.length);
    const initial = String.fromCharCode(FIRST_INITIAL + Math.floor(opening / VOWELS.length));
    return initial + VOWELS[opening % VOWELS.length] + FINALS[index % FINALS.length];
  });
}
