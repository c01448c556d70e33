const HEBREW_LINES = [
  'פ״נ',
  'איש תם וישר ר׳ מֹשֶׁה',
  'בן יצח[ק] הלוי ז״ל',
  'נפטר יום ו׳ כ״ג אייר',
  'תרנ״ב לפ״ק',
];

const MIXED_BLOCKS = [
  {
    lines: [
      '[פ״נ] האשה הצנועה והחשובה עטרת בעלה ותפארת בניה כל ימיה הלכה בדרך ישרה',
      '1887 לפ״ק [ונקברה',
      'Hier ruht Sara Löwenstein',
    ],
    translation: 'Here lies the modest and esteemed woman, crown of her husband.',
  },
  {
    placement: 'right',
    script: 'cyrillic',
    lines: ['Здѣсь покоится прахъ', 'Сарры Левинъ'],
    positionNote: 'On a plaque',
  },
];

const press = (page, name, role = 'button') => page.getByRole(role, { name, exact: true }).click();
const getLine = (page, number) => page.getByLabel(`Line ${number}`, { exact: true });

async function pressKeys(page, names) {
  for (const name of names) await press(page, name);
}

/** Opens a sample monument whose epitaph is `blocks`. */
async function openMonument({ page, dev }, blocks, defaultScript = 'hebrew') {
  await dev.loadSampleCatalog('small', { defaultScript });
  await dev.executeSql('DELETE FROM epitaphBlocks');
  for (const [order, block] of blocks.entries()) {
    const {
      placement = 'front',
      script = defaultScript,
      positionNote = '',
      translation = '',
    } = block;
    await dev.executeSql(
      `INSERT INTO epitaphBlocks (id, monumentId, "order", placement, script, lines, positionNote, translation)
       SELECT ?, id, ?, ?, ?, ?, ?, ? FROM monuments WHERE number = 1`,
      [
        `block-${order}`,
        order,
        placement,
        script,
        JSON.stringify(block.lines),
        positionNote,
        translation,
      ],
    );
  }
  await page.getByRole('button', { name: /^Riverside/ }).click();
  await page.getByRole('button', { name: /^Monument 1,/ }).click();
}

async function openEditor(context, blocks, defaultScript) {
  await openMonument(context, blocks, defaultScript);
  await press(context.page, blocks.length === 0 ? 'Transcribe epitaph' : 'Edit epitaph');
  await getLine(context.page, 1).waitFor();
}

async function captureTabs({ page, capture }, tabs) {
  for (const tab of tabs) {
    await press(page, tab, 'tab');
    await capture(tab.toLowerCase().replace(' ', '-'));
  }
}

export const scenarios = {
  async preview(context) {
    await openMonument(context, MIXED_BLOCKS);
    await context.page.getByRole('button', { name: 'Edit epitaph' }).scrollIntoViewIfNeeded();
    await context.capture(undefined, { height: 1100 });
  },

  async start(context) {
    const { page, capture } = context;
    await openEditor(context, []);
    await capture('empty');
    await press(page, 'Points', 'tab');
    await press(page, 'Qamats');
    await capture('needs-letter');
    await pressKeys(page, ['Complete: פ״נ', 'New line', 'Yod', 'Restored', 'Tsadi', 'Het']);
    await capture('brackets', { height: 568 });
  },

  async hebrew(context) {
    const { page, capture } = context;
    await openEditor(context, [{ lines: HEBREW_LINES }]);
    await getLine(page, 5).focus();
    await pressKeys(page, ['New line', 'Tav']);
    await capture('letters');
    await capture('short', { height: 568 });
    await captureTabs(context, ['Abbreviations', 'Points', 'Ligatures', 'Marks']);
    await press(page, 'Use system keyboard');
    await press(page, 'Points', 'tab');
    await capture('system-keyboard');
  },

  async latin(context) {
    await openEditor(context, [], 'latin');
    await context.page.keyboard.type('Hier ruht\nSara Löwenstein\nge');
    await context.capture('typing');
    await captureTabs(context, ['Abbreviations', 'Accents', 'Ligatures']);
  },

  async cyrillic(context) {
    await openEditor(context, [], 'cyrillic');
    await captureTabs(context, ['Rare letters', 'Accents']);
  },

  async blocks(context) {
    const { page, capture } = context;
    await openEditor(context, MIXED_BLOCKS);
    await press(page, 'Hide photo');
    await capture('mixed');
    await getLine(page, 2).click();
    await press(page, 'Line options');
    await capture('line-menu');
    await press(page, 'Cancel');
    await press(page, 'Options for block 1');
    await capture('block-menu');
    await press(page, 'Delete block');
    await capture('deleted');
    await press(page, 'What the marks mean');
    await capture('help');
  },

  async snippets({ page, capture }) {
    await pressKeys(page, ['Settings and backup']);
    await page.getByRole('button', { name: /^Snippets/ }).click();
    await pressKeys(page, ['Add snippet', 'Save']);
    await capture('form-invalid');
    await page.getByLabel('Text to insert').fill('מק״ק בראד');
    await page.getByLabel('Meaning').fill('from the community of Brody');
    await press(page, 'Save');
    await page.getByText('My own').waitFor();
    await capture('list');
    await page.getByRole('button', { name: /^לפ״ק/ }).click();
    await capture('form');
    await press(page, 'Delete snippet');
    await capture('delete');
    await page.getByRole('button', { name: 'Delete snippet' }).last().click();
    await pressKeys(page, ['Snippet options', 'Restore built-in snippets']);
    await capture('restore');
    await pressKeys(page, ['Restore', 'Snippet options', 'Restore built-in snippets']);
    await capture('nothing-to-restore');
    await press(page, 'Done');
    await page.getByLabel('Search snippets').fill('xyz');
    await capture('no-results');
  },
};
