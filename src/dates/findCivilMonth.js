import { foldSearchText } from '../search/foldSearchText.js';

// One entry per month: its Roman numeral, then its names in the nominative and genitive. The
// languages are English, German, Dutch, French, Italian, Spanish, Portuguese, Romanian, Hungarian,
// Latin, Polish, Czech, Lithuanian, Russian, Ukrainian, Belarusian and Hebrew. German contractions
// such as "Dezbr." come last.
const MONTH_SPELLINGS = [
  `I january januari januarii januarius jänner janvier gennaio enero janeiro ianuarie styczeń
   stycznia leden ledna sausis sausio январь января січень січня студзень студзеня ינואר janr`,
  `II february februari februarii februarius feber février febbraio febrero fevereiro februarie luty
   lutego únor února vasaris vasario февраль февраля лютий лютого люты лютага פברואר`,
  `III march märz maerz mrz maart mars marzo março martie március martii martius marzec marca březen
   března kovas kovo март марта березень березня сакавік сакавіка מרץ מרס מארס`,
  `IV april avril aprile abril aprilie aprilis kwiecień kwietnia duben dubna balandis balandžio
   апрель апреля квітень квітня красавік красавіка אפריל`,
  `V may mai mei maggio mayo maio május maii maius maja květen května gegužė gegužės май мая травень
   травня מאי`,
  `VI june juni juin giugno junio junho iunie június junii czerwiec czerwca červen června birželis
   birželio июнь июня червень червня чэрвень чэрвеня יוני`,
  `VII july juli juillet luglio julio julho iulie július julii lipiec lipca červenec července liepa
   liepos июль июля липень липня ліпеня יולי`,
  `VIII august augustus augusti août agosto augusztus sierpień sierpnia srpen srpna rugpjūtis
   rugpjūčio август августа серпень серпня жнівень жніўня אוגוסט`,
  `IX september septembre settembre septiembre setembro septembrie szeptember septembris wrzesień
   września září rugsėjis rugsėjo сентябрь сентября вересень вересня верасень верасня ספטמבר
   septbr`,
  `X october oktober octobre ottobre octubre outubro octombrie octobris październik października
   říjen října spalis spalio октябрь октября жовтень жовтня кастрычнік кастрычніка אוקטובר
   oktbr octbr`,
  `XI november novembre noviembre novembro noiembrie novembris listopada listopadu lapkritis
   lapkričio ноябрь ноября листопада лістапада נובמבר novbr`,
  `XII december dezember décembre dicembre diciembre dezembro decembrie decembris grudzień grudnia
   prosinec prosince gruodis gruodžio декабрь декабря грудень грудня снежань снежня דצמבר
   dezbr decbr`,
];

const MIN_ABBREVIATION_LENGTH = 3;
const CYRILLIC_ROMAN_NUMERAL = /^[ixvіх]+$/i;

let monthsBySpelling;

function getMonthsBySpelling() {
  monthsBySpelling ??= new Map(
    MONTH_SPELLINGS.flatMap((spellings, index) =>
      spellings.split(/\s+/).map((spelling) => [foldSearchText(spelling), index + 1]),
    ),
  );
  return monthsBySpelling;
}

/** Returns the month (1 to 12) that a name, an unambiguous abbreviation or a Roman numeral denotes. */
export function findCivilMonth(word) {
  const key = foldSearchText(
    CYRILLIC_ROMAN_NUMERAL.test(word) ? word.replace(/і/gi, 'i').replace(/х/gi, 'x') : word,
  );
  const months = getMonthsBySpelling();
  if (months.has(key)) return months.get(key);
  if (key.length < MIN_ABBREVIATION_LENGTH) return null;

  const matchingMonths = new Set();
  for (const [spelling, month] of months) {
    if (spelling.startsWith(key)) matchingMonths.add(month);
  }
  return matchingMonths.size === 1 ? [...matchingMonths][0] : null;
}
