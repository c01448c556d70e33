export const scenarios = {
  async about({ page, capture }) {
    await page.getByRole('button', { name: 'Settings and backup' }).click();
    await page.getByRole('button', { name: 'About Lapidarium' }).click();
    await capture();
    await page.getByRole('button', { name: 'Open-source licences' }).click();
    await page.getByRole('button', { name: 'expo-font' }).scrollIntoViewIfNeeded();
    await capture('licences');
    await page.getByRole('button', { name: 'fflate' }).click();
    await capture('licence-text');
  },
};
