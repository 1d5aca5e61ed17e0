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
  ['한강', '오늘한강에서'],
  ['ข้าว', 'วันนี้กินข้าวผัด'],
  ['दिवाली', 'शुभ दिवाली'],
  ['❤️', 'home ❤'],
  ['(a+b)*', 'sum (a+b)*2'],
])('“%s” finds “%s”', (query, text) => {
  expect(finds(query, text)).toBe(true);
});

test.each([
  ['miso fast', 'slow Sunday with Miso'],
  ['.*', 'slow Sunday'],
  ['かき', 'かぎ'],
  ['ハン', 'パン'],
  ['하', '한강'],
  ['ขาว', 'ข้าว'],
  ['कल', 'कुल'],
  ['мои', 'мой'],
])('“%s” doesn’t find “%s”', (query, text) => {
  expect(finds(query, text)).toBe(false);
});
