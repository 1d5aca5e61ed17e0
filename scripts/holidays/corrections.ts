import type { Holiday } from '@stickleaf/types';
import { hinduFestival } from './hindu-festivals';
import { ASALHA_PUJA, INDONESIAN_VESAK, MAKHA_BUCHA, NYEPI, VISAKHA_BUCHA } from './listed-dates';
import type { Lookout } from './moon-sighting';

export interface Correction {
  /** English names of holidays to leave out, with their substitute days. */
  drop?: string[];
  /** Dates, or rules in the grammar of date-holidays. */
  add?: [rules: string | string[], name: string, localName?: string][];
  lookout?: Lookout;
  /** Which holidays give the next free weekday when they fall on a weekend. */
  earnsDayInLieu?(holiday: Holiday): boolean;
}

const NAKED_EYE = { altitude: 7, elongation: 9 };

const STRAITS_FESTIVALS: Correction = {
  add: [
    ['chinese 04-0-15 since 2027', 'Vesak Day'],
    [hinduFestival('deepavali', 2031), 'Deepavali'],
  ],
};

/** Where date-holidays is wrong or short, by region. docs/holidays.md says how they were found. */
export const CORRECTIONS: Partial<Record<string, Correction>> = {
  AU: {
    // Kept on this day everywhere but Queensland and Western Australia.
    add: [
      ['2nd monday in June prior to 2023', 'Queen’s Birthday'],
      ['2nd monday in June since 2023', 'King’s Birthday'],
    ],
  },
  BD: {
    // The library ties fixed dates to the Bengali calendar, and lunar ones to fixed dates.
    drop: [
      'Language Martyrs’ Day',
      'Victory Day',
      'Christmas Day',
      'Buddha’s Birthday',
      'Krishna Janmashtami',
      'Durga Puja',
    ],
    add: [
      ['02-21', 'Language Martyrs’ Day', 'শহীদ দিবস'],
      ['12-16', 'Victory Day', 'বিজয় দিবস'],
      ['12-25', 'Christmas Day', 'বড়দিন'],
      [hinduFestival('buddhaPurnima'), 'Buddha Purnima', 'বুদ্ধ পূর্ণিমা'],
      [hinduFestival('janmashtami'), 'Janmashtami', 'জন্মাষ্টমী'],
      [hinduFestival('dussehra'), 'Durga Puja', 'দুর্গা পূজা'],
    ],
    lookout: { latitude: 23.8, longitude: 90.4, ...NAKED_EYE },
  },
  CA: {
    // The library gives only the five days that every province shares. These are the federal rest.
    add: [
      ['monday before 05-25', 'Victoria Day'],
      ['09-30 since 2021', 'National Day for Truth and Reconciliation'],
      ['2nd monday in October', 'Thanksgiving'],
      ['11-11', 'Remembrance Day'],
      ['12-26', 'Boxing Day'],
    ],
    earnsDayInLieu: () => true,
  },
  CD: {
    add: [
      ['04-06 since 2023', 'Simon Kimbangu Day', 'Journée de Simon Kimbangu'],
      ['08-02 since 2024', 'Genocide Memorial Day', 'Journée du Genocost'],
    ],
  },
  CN: {
    // Each of the dropped days frees only some people.
    drop: ['International Women’s Day', 'Youth Day', 'Children’s Day', 'Army Day'],
    add: [
      ['chinese 01-0-03', 'Spring Festival', '春节'],
      ['05-02 since 2025', 'Labour Day', '劳动节'],
    ],
    // The library already lists every day off of 2021.
    earnsDayInLieu: ({ date }) => !date.startsWith('2021'),
  },
  DE: {
    drop: ['National Holiday'],
    add: [['10-03', 'German Unity Day', 'Tag der Deutschen Einheit']],
  },
  EG: { add: [['9 Dhu al-Hijjah', 'Arafat Day', 'يوم عرفة']] },
  ET: {
    drop: ['Day of Lament', 'First day of Ramadan'],
    add: [
      ['05-01', 'Labour Day'],
      ['05-05', 'Patriots’ Victory Day'],
    ],
  },
  GB: { add: [['monday before 09-01', 'Summer bank holiday']] },
  ID: {
    drop: ['Nyepi', 'Vesak Day'],
    add: [
      [NYEPI, 'Nyepi', 'Hari Raya Nyepi'],
      [INDONESIAN_VESAK, 'Vesak Day', 'Hari Raya Waisak'],
      ['easter since 2024', 'Easter Sunday', 'Paskah'],
    ],
    lookout: { latitude: 5.5, longitude: 95.3, altitude: 3, elongation: 6.4, since: '2022-01-01' },
  },
  IN: {
    add: [
      [hinduFestival('mahaShivaratri'), 'Maha Shivaratri', 'महाशिवरात्रि'],
      [hinduFestival('holi'), 'Holi', 'होली'],
      [hinduFestival('ramNavami'), 'Ram Navami', 'राम नवमी'],
      [hinduFestival('mahavirJayanti'), 'Mahavir Jayanti', 'महावीर जयंती'],
      [hinduFestival('buddhaPurnima'), 'Buddha Purnima', 'बुद्ध पूर्णिमा'],
      [hinduFestival('janmashtami'), 'Janmashtami', 'जन्माष्टमी'],
      [hinduFestival('dussehra'), 'Dussehra', 'दशहरा'],
      [hinduFestival('diwali'), 'Diwali', 'दिवाली'],
      [hinduFestival('guruNanakJayanti'), 'Guru Nanak Jayanti', 'गुरु नानक जयंती'],
      ['1 Shawwal', 'Eid al-Fitr'],
      ['10 Dhu al-Hijjah', 'Eid al-Adha'],
      ['10 Muharram', 'Muharram'],
      ['12 Rabi al-awwal', 'Milad-un-Nabi'],
    ],
    lookout: { latitude: 23, longitude: 72.6, altitude: 10, elongation: 11 },
  },
  IR: {
    drop: ['Holyday for Fetr Eeid'],
    add: [['2 Shawwal', 'Eid al-Fitr', 'عید فطر']],
    lookout: { latitude: 29.6, longitude: 52.5, altitude: 5, elongation: 8 },
  },
  JP: {
    // In both Olympic years it moved, and the library keeps the usual date of 2020 as well.
    drop: ['Mountain Day'],
    add: [
      [
        [
          '08-11 and if sunday then next monday since 2016 and prior to 2020',
          '2020-08-10',
          '08-08 and if sunday then next monday since 2021 and prior to 2022',
          '08-11 and if sunday then next monday since 2022',
        ],
        'Mountain Day',
        '山の日',
      ],
    ],
  },
  NG: {
    drop: [
      'Children’s Day',
      'National Youth Day',
      'Islamic New Year',
      'Worker’s Day',
      'Democracy Day',
    ],
    add: [
      ['05-01', 'Workers’ Day'],
      [['05-29 prior to 2019', '06-12 since 2019'], 'Democracy Day'],
    ],
    earnsDayInLieu: ({ date }) => date >= '2016',
  },
  PH: {
    drop: ['Easter Sunday'],
    add: [
      ['chinese 01-0-01 since 2012', 'Chinese New Year'],
      ['easter -1 since 2013', 'Black Saturday'],
      ['08-21 since 2004', 'Ninoy Aquino Day'],
      ['11-01', 'All Saints’ Day'],
      ['12-08 since 2019', 'Immaculate Conception'],
      ['12-31', 'New Year’s Eve'],
    ],
  },
  PK: {
    drop: ['Youm-e-Takbeer', 'Iqbal Day'],
    add: [
      ['05-28 since 2024', 'Youm-e-Takbeer', 'یوم تکبیر'],
      [['11-09 prior to 2015', '11-09 since 2022'], 'Iqbal Day', 'یوم اقبال'],
    ],
    lookout: { latitude: 24.9, longitude: 67, ...NAKED_EYE },
  },
  TH: {
    drop: ['Makha Bucha', 'Vesak Day', 'Asalha Puja', 'Buddhist Lent'],
    add: [
      [MAKHA_BUCHA, 'Makha Bucha', 'วันมาฆบูชา'],
      [VISAKHA_BUCHA, 'Visakha Bucha', 'วันวิสาขบูชา'],
      [ASALHA_PUJA, 'Asalha Puja', 'วันอาสาฬหบูชา'],
      [ASALHA_PUJA.map((date) => `1 day after ${date}`), 'Buddhist Lent', 'วันเข้าพรรษา'],
      ['05-01', 'Labour Day', 'วันแรงงาน'],
    ],
    earnsDayInLieu: ({ name }) => name !== 'Buddhist Lent',
  },
  US: {
    add: [['11-11 if sunday then next monday if saturday then previous friday', 'Veterans Day']],
  },
  VN: {
    earnsDayInLieu: ({ name }) => !name.startsWith('Vietnamese New Year'),
  },

  // The library lists these year by year, and its lists run out.
  FJ: { add: [[hinduFestival('diwali', 2026), 'Diwali']] },
  GY: {
    add: [
      [hinduFestival('holi', 2025), 'Phagwah'],
      [hinduFestival('diwali', 2025), 'Deepavali'],
    ],
  },
  MY: STRAITS_FESTIVALS,
  SG: STRAITS_FESTIVALS,
  SR: {
    add: [
      [hinduFestival('holi', 2031), 'Holi Phagwa'],
      [hinduFestival('diwali', 2031), 'Deepavali'],
    ],
  },
  TT: { add: [[hinduFestival('diwali', 2031), 'Deepavali']] },
};
