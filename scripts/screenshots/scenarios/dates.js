function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Opens a sample monument whose persons are deleted and whose epitaph is `lines`. */
async function openMonument({ page, dev }, lines) {
  await dev.loadSampleCatalog('small');
  await dev.executeSql('DELETE FROM persons');
  await dev.executeSql('DELETE FROM epitaphBlocks');
  await dev.executeSql(
    `INSERT INTO epitaphBlocks (id, monumentId, "order", placement, script, lines, positionNote, translation)
     SELECT id, id, 0, 'front', 'hebrew', ?, '', '' FROM monuments`,
    [JSON.stringify(lines)],
  );
  await page.getByRole('button', { name: /^Riverside/ }).click();
  await page.getByRole('button', { name: /^Monument 1,/ }).click();
}

// The persons are far down the form, and a scroll position does not survive a change of width.
const WHOLE_FORM = { height: 2600 };

export const scenarios = {
  async person({ page, dev, capture }) {
    await openMonument({ page, dev }, ['פ״נ', 'משה בן יצחק', 'נפטר יום ו׳ כ״ג אייר', 'תרנ״ב לפ״ק']);
    await capture('empty', WHOLE_FORM);

    await getButton(page, 'Add person').click();
    await page.getByLabel('Given name').fill('Moshe');
    await page.getByLabel('Surname').fill('Levin');
    await page.getByRole('textbox', { name: 'Hebrew name' }).fill('משה בן יצחק');
    await page.getByRole('radio', { name: 'Male', exact: true }).click();
    await page.getByLabel('Birth date', { exact: true }).fill('1821');
    await capture('suggestion', WHOLE_FORM);

    // A browser blurs on mouse down, which removes the field's helper text and moves the button.
    await page.getByLabel('Birth date', { exact: true }).blur();
    await page.getByRole('button', { name: /^Use Friday/ }).click();
    await page.getByLabel('Birth date', { exact: true }).fill('1893');
    await page.getByLabel('Birth date', { exact: true }).blur();
    await page.getByLabel('Birth date', { exact: true }).fill('03/04/1821');
    await capture('computed', WHOLE_FORM);

    await getButton(page, 'Options for person 1').click();
    await capture('menu');
    await getButton(page, 'Delete person').click();
    await capture('delete');
  },

  async hebrewName({ page, dev, capture }) {
    await openMonument({ page, dev }, []);
    await getButton(page, 'Add person').click();
    await getButton(page, 'Use Hebrew keypad').click();
    const keyNames = ['Mem', 'Shin', 'He', 'Space', 'Bet', 'Final nun', 'Space', 'Dalet', 'Vav'];
    for (const name of keyNames) await getButton(page, name).click();
    await capture();
  },

  async uncertain({ page, dev, capture }) {
    await openMonument({ page, dev }, [
      'משה בן יצחק נולד בשנת תקפ״ב',
      'נפטר י׳ אדר תר[נ״א]',
      'שרה בת דוד נפטרה ל׳ טבת תר״ס',
    ]);
    await getButton(page, 'Add person').click();
    await page.getByLabel('Death date', { exact: true }).fill('1893');
    await getButton(page, '1 other date on this stone').click();
    await capture('whole', { height: 3000 });
  },

  async converter({ page, dev, capture }) {
    await openMonument({ page, dev }, []);
    await getButton(page, 'Add person').click();
    await getButton(page, 'Hebrew date converter').click();
    await capture('empty');

    await page.getByLabel(/^Day, /).selectOption({ index: 23 });
    await page.getByLabel(/^Month, /).selectOption({ label: 'Iyar · אייר' });
    const yearKeys = ['ת, 400', 'ר, 200', 'נ, 50', 'ב, 2'];
    for (const name of yearKeys) await getButton(page, name).click();
    await capture('date');

    await page.getByRole('radio', { name: 'Numeral' }).click();
    for (const name of yearKeys) await getButton(page, name).click();
    await capture('numeral');
    await page.getByLabel('Letters or digits').fill('12345');
    await capture('invalid');
  },
};
