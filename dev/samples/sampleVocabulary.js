// A name is [Hebrew, German, Polish, Russian].
export const LANGUAGES = ['hebrew', 'german', 'polish', 'russian'];

export const GIVEN_NAMES = {
  m: [
    ['משה', 'Moses', 'Mojżesz', 'Моисей'],
    ['יעקב', 'Jakob', 'Jakub', 'Яков'],
    ['אברהם', 'Abraham', 'Abram', 'Абрам'],
    ['יצחק', 'Isaak', 'Izaak', 'Исаак'],
    ['שמואל', 'Samuel', 'Szmul', 'Самуил'],
    ['דוד', 'David', 'Dawid', 'Давид'],
    ['יוסף', 'Josef', 'Józef', 'Иосиф'],
    ['אריה ליב', 'Löb', 'Lejb', 'Лев'],
    ['צבי הירש', 'Hirsch', 'Hersz', 'Григорий'],
    ['מרדכי', 'Markus', 'Mordka', 'Марк'],
  ],
  f: [
    ['שרה', 'Sara', 'Sura', 'Сара'],
    ['רבקה', 'Rebekka', 'Rywka', 'Ревекка'],
    ['חנה', 'Hanna', 'Chana', 'Анна'],
    ['רחל', 'Rahel', 'Rachela', 'Рахиль'],
    ['לאה', 'Lea', 'Łaja', 'Лия'],
    ['אסתר', 'Esther', 'Estera', 'Эсфирь'],
    ['מרים', 'Mirjam', 'Maria', 'Мария'],
    ['בלומה', 'Blümchen', 'Bluma', 'Блюма'],
  ],
};

export const SURNAMES = [
  ['שטרן', 'Stern', 'Sztern', 'Штерн'],
  ['רוט', 'Roth', 'Rot', 'Рот'],
  ['גורביץ', 'Horwitz', 'Gurewicz', 'Гуревич'],
  ['לינדנבוים', 'Lindenbaum', 'Lindenbaum', 'Линденбаум'],
  ['גרינפלד', 'Grünfeld', 'Grynfeld', 'Гринфельд'],
  ['וייס', 'Weiß', 'Wajs', 'Вайс'],
  ['זילבר', 'Silber', 'Zylber', 'Зильбер'],
  ['מילר', 'Müller', 'Młynarz', 'Мельник'],
  ['טננבוים', 'Tannenbaum', 'Jodłowicz', 'Таненбаум'],
  ['ברוק', 'Bruck', 'Mostowicz', 'Брук'],
  ['אדלר', 'Adler', 'Orzeł', 'Адлер'],
];

export const LONG_SURNAME = 'Rosenblatt-Katzenellenbogen von Oberlindenbach';

// Each phrase is [text, translation].
export const HEBREW_PRAISE = {
  m: [
    ['איש תם וישר', 'a blameless and upright man'],
    ['ירא אלהים כל ימיו', 'God-fearing all his days'],
    ['נשא ונתן באמונה', 'he traded honestly'],
    ['זקן ושבע ימים', 'old and full of days'],
    ['אוֹהֵב שָׁלוֹם וָצֶדֶק', 'who loved peace and justice'],
    ['ביתו פתוח ל[אורחים]', 'his house was open to [guests]'],
  ],
  f: [
    ['אשה חשובה וצנועה', 'an esteemed and modest woman'],
    ['עטרת בעלה ובניה', 'the crown of her husband and children'],
    ['ידה פתוחה לעני', 'her hand was open to the poor'],
    ['אֵשֶׁת חַיִל וְחֶסֶד', 'a woman of valour and kindness'],
    ['טובת לב כל ימיה', 'kind-hearted all her days'],
    ['אם רחמ[ניה] לבניה', 'a merciful mother to her children'],
  ],
};

// Each month is [Hebrew name, jewish-date's name].
export const HEBREW_MONTHS = [
  ['שבט', 'Shevat'],
  ['ניסן', 'Nisan'],
  ['אייר', 'Iyar'],
  ['סיון', 'Sivan'],
  ['תמוז', 'Tammuz'],
  ['אב', 'Av'],
];

export const CIVIL_PHRASES = {
  german: {
    opening: ['Hier ruht', 'Here rests'],
    born: 'geb.',
    died: 'gest.',
    relations: {
      m: [['unser guter Vater', 'our good father']],
      f: [['unsere liebe Mutter', 'our dear mother']],
    },
    closings: [
      ['Friede der Asche', 'Peace to these ashes'],
      ['Geliebt und unvergessen', 'Loved and not forgotten'],
    ],
  },
  polish: {
    opening: ['Tu spoczywa', 'Here rests'],
    born: 'ur.',
    died: 'zm.',
    relations: {
      m: [['ukochany mąż i ojciec', 'beloved husband and father']],
      f: [['najdroższa żona i matka', 'dearest wife and mother']],
    },
    closings: [
      ['Pogrążone w żalu dzieci', 'The grieving children'],
      ['Cześć pamięci', 'Honour to the memory'],
    ],
  },
  russian: {
    opening: ['Здѣсь покоится', 'Here rests'],
    born: 'род.',
    died: 'сконч.',
    relations: {
      m: [['дорогой отецъ', 'dear father']],
      f: [['незабвенная мать', 'unforgettable mother']],
    },
    closings: [
      ['Миръ праху твоему', 'Peace to your ashes'],
      ['Отъ любящихъ дѣтей', 'From the loving children'],
    ],
  },
};

export const MATERIALS = ['Sandstone', 'Sandstone', 'Limestone', 'Granite', 'Marble', ''];
export const SHAPES = ['Round-topped stele', 'Gabled stele', 'Rectangular stele', 'Obelisk', ''];
export const DECORATIONS = ['Rosette', 'Vine border', 'Broken tree', 'Two pilasters', 'Wreath', ''];
export const RECORDERS = ['Marta K.', 'Daniel R.', 'Олена П.'];

export const CONDITION_NOTES = {
  good: '',
  damaged: 'Surface flaking along the lower edge',
  fragmentary: 'Upper third missing; two pieces lie beside the base',
  illegible: 'Weathered and covered in lichen',
  lost: 'Only the base remains',
};

export const REMARKS = [
  'Leans to the east.',
  'Traces of red paint in the letters. Photograph again in the evening, when the light is low.',
  "Stonemason's mark on the base.",
];
