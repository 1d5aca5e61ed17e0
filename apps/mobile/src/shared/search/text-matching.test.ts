import { foldText, hasEveryWord, wordsOf } from './text-matching';

const finds = (query, text) => hasEveryWord(foldText(text), wordsOf(query));

test.each([
  ['MISO', 'slow Sunday with Miso'],
  [' miso  slo', 'slow Sunday with Miso'],
  ['cafe', 'Café'],
  ['café', 'CAFE'],
  ['café', 'cafe\u0301'],
  ['strasse', 'STRAẞE'],
  ['istanbul', 'İSTANBUL'],
  ['KIRMIZI', 'kırmızı'],
  ['lodz', 'Łódź'],
  ['da nang', 'Đà Nẵng'],
  ["year's", 'New Year’s Day'],
  ['years', "New Year's Day"],
  ['ΚΟΣ', 'κόσμος'],
  ['елка', 'Ёлка'],
  ['שלום', 'שָׁלוֹם'],
  ['احمد', 'أَحْمَد'],
  ['咖啡', '今天喝了咖啡和茶'],
  ['ｶﾞｲﾄﾞ', '京都のガイドさん'],
  ['京都\u3000猫', '猫と京都へ'],
  ['らーめん', 'ラーメン'],
  ['ネコ', 'ねこ'],
  ['がいど', 'ガイド'],
  ['ㅠㅠ', 'ㅋㅋㅠㅠ'],
  ['한강', '오늘한강에서'],
  ['ข้าว', 'วันนี้กินข้าวผัด'],
  ['दिवाली', 'शुभ दिवाली'],
  ['❤️', 'home ❤'],
  ['(a+b)*', 'sum (a+b)*2'],
])('“%s” finds “%s”', (query, text) => {
  expect(finds(query, text)).toBe(true);
});

test.each([
  ['오늘 커피', ['ㅇ', '오', '온', '오느', '오늘', '오늘 ㅋ', '오늘 커', '오늘 컾']],
  ['한강', ['ㅎ', '하', '한', '한ㄱ', '한가']],
  ['사과', ['삭', '사고']],
  ['달걀', ['닭', '달갸']],
  ['괜찮아', ['고', '괘', '괜ㅊ', '괜찬', '괜찮ㅇ']],
  ['아까', ['앆']],
])('“%s” is found at each step of typing it', (text, steps) => {
  expect(steps.filter((step) => !finds(step, text))).toEqual([]);
});

test.each([
  ['miso fast', 'slow Sunday with Miso'],
  ['.*', 'slow Sunday'],
  ['かき', 'かぎ'],
  ['ハン', 'パン'],
  ['한가위', '한강'],
  ['하나', '한 아이'],
  ['가치', '까치'],
  ['はん', 'パン'],
  ['ขาว', 'ข้าว'],
  ['कल', 'कुल'],
  ['мои', 'мой'],
])('“%s” doesn’t find “%s”', (query, text) => {
  expect(finds(query, text)).toBe(false);
});
