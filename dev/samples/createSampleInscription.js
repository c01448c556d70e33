import { convertNumberToHebrew, toGregorianDate } from 'jewish-date';
import {
  CIVIL_PHRASES,
  GIVEN_NAMES,
  HEBREW_MONTHS,
  HEBREW_PRAISE,
  LANGUAGES,
  SURNAMES,
} from './sampleVocabulary.js';

const SCRIPT_BY_LANGUAGE = {
  hebrew: 'hebrew',
  german: 'latin',
  polish: 'latin',
  russian: 'cyrillic',
};

const padNumber = (value) => String(value).padStart(2, '0');

/** An invented person, who died on the same day in both calendars. */
export function createSampleLife(random) {
  const sex = random.pickItem(['m', 'f']);
  const [hebrewMonth, monthName] = random.pickItem(HEBREW_MONTHS);
  const hebrewDate = {
    year: random.getInteger(5601, 5698),
    monthName,
    day: random.getInteger(1, 29),
  };
  const date = toGregorianDate(hebrewDate);
  const dateParts = [date.getFullYear(), padNumber(date.getMonth() + 1), padNumber(date.getDate())];
  return {
    sex,
    givenName: random.pickItem(GIVEN_NAMES[sex]),
    fatherName: random.pickItem(GIVEN_NAMES.m),
    surname: random.pickItem(SURNAMES),
    birthYear: date.getFullYear() - random.getInteger(19, 88),
    deathDate: dateParts.join('-'),
    hebrewDate,
    hebrewDayAndMonth: `${convertNumberToHebrew(hebrewDate.day)} ${hebrewMonth}`,
    hebrewYear: convertNumberToHebrew(hebrewDate.year % 1000),
  };
}

function createHebrewPhrases(random, life) {
  const { sex, givenName, fatherName, surname, hebrewDate } = life;
  const isMale = sex === 'm';
  const praiseStart = random.getInteger(0, 3);
  return [
    ['פ״נ', 'Here lies'],
    ...HEBREW_PRAISE[sex].slice(praiseStart, praiseStart + random.getInteger(2, 3)),
    [`${isMale ? 'ר׳' : 'מרת'} ${givenName[0]} ${surname[0]}`, `${givenName[1]} ${surname[1]}`],
    [
      `${isMale ? 'בן' : 'בת'} ר׳ ${fatherName[0]} ז״ל`,
      `${isMale ? 'son' : 'daughter'} of ${fatherName[1]}, of blessed memory`,
    ],
    [
      `${isMale ? 'נפטר' : 'נפטרה'} ${life.hebrewDayAndMonth}`,
      `died on ${hebrewDate.day} ${hebrewDate.monthName}`,
    ],
    [`שנת ${life.hebrewYear} לפ״ק`, `in the year ${hebrewDate.year}`],
    ['תנצב״ה', `May ${isMale ? 'his' : 'her'} soul be bound in the bond of life`],
  ];
}

function createCivilPhrases(random, life, language) {
  const { opening, relations, born, died, closings } = CIVIL_PHRASES[language];
  const nameIndex = LANGUAGES.indexOf(language);
  const deathDate = life.deathDate.split('-').reverse().join('.');
  return [
    opening,
    random.pickItem(relations[life.sex]),
    [life.givenName[nameIndex], life.givenName[1]],
    [life.surname[nameIndex], life.surname[1]],
    [`${born} ${life.birthYear}`, `born ${life.birthYear}`],
    [`${died} ${deathDate}`, `died ${deathDate}`],
    random.pickItem(closings),
  ];
}

/** Returns the `script`, `lines` and `translation` of an epitaph block in one of LANGUAGES. */
export function createSampleInscription(random, language, life = createSampleLife(random)) {
  const phrases =
    language === 'hebrew'
      ? createHebrewPhrases(random, life)
      : createCivilPhrases(random, life, language);
  return {
    script: SCRIPT_BY_LANGUAGE[language],
    lines: phrases.map(([text]) => text.normalize('NFC')),
    translation: phrases.map(([, translation]) => translation).join('\n'),
  };
}
