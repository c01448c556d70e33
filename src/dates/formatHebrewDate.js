import { formatHebrewNumeral } from './hebrewNumerals.js';

export const HEBREW_MONTH_NAMES = {
  Tishri: { latin: 'Tishrei', hebrew: 'תשרי' },
  Cheshvan: { latin: 'Cheshvan', hebrew: 'חשון' },
  Kislev: { latin: 'Kislev', hebrew: 'כסלו' },
  Tevet: { latin: 'Tevet', hebrew: 'טבת' },
  Shevat: { latin: 'Shevat', hebrew: 'שבט' },
  Adar: { latin: 'Adar', hebrew: 'אדר' },
  AdarI: { latin: 'Adar I', hebrew: 'אדר א׳' },
  AdarII: { latin: 'Adar II', hebrew: 'אדר ב׳' },
  Nisan: { latin: 'Nisan', hebrew: 'ניסן' },
  Iyyar: { latin: 'Iyar', hebrew: 'אייר' },
  Sivan: { latin: 'Sivan', hebrew: 'סיון' },
  Tammuz: { latin: 'Tammuz', hebrew: 'תמוז' },
  Av: { latin: 'Av', hebrew: 'אב' },
  Elul: { latin: 'Elul', hebrew: 'אלול' },
};

/** Returns "23 Iyar 5652", leaving out the parts that are null. */
export function formatHebrewDate({ year, month, day }) {
  return [day, month && HEBREW_MONTH_NAMES[month].latin, year].filter(Boolean).join(' ');
}

/** Returns כ״ג אייר ה׳תרנ״ב, leaving out the parts that are null. */
export function formatHebrewDateInLetters({ year, month, day }) {
  const parts = [
    day && formatHebrewNumeral(day),
    month && HEBREW_MONTH_NAMES[month].hebrew,
    year && formatHebrewYear(year),
  ];
  return parts.filter(Boolean).join(' ');
}

/** Writes the thousands too, so that the year has one reading. */
export function formatHebrewYear(year) {
  const thousands = formatHebrewNumeral(Math.floor(year / 1000));
  const shortYear = year % 1000;
  return shortYear ? thousands + formatHebrewNumeral(shortYear) : `${thousands} אלפים`;
}
