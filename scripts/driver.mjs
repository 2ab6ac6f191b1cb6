/** The actions of a user on a preview page, addressed by the labels that the user sees. */
export function createDriver(page) {
  // Earlier screens stay mounted but hidden, and a sheet comes last in the document.
  const selectVisible = (locator) => locator.filter({ visible: true }).last();
  const findControl = (name, role = 'button') =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true });
  const findField = (label) =>
    selectVisible(page.getByRole('textbox', { name: label, exact: true }));
  const findText = (text) => selectVisible(page.getByText(text, { exact: true }));

  return {
    page,
    findControl,
    findField,
    findText,
    waitForText: (text) => findText(text).waitFor(),
    tapControl: (name, role) => findControl(name, role).last().click(),
    tapFirst: (name) => findControl(name).first().click(),
    openTab: (name) => findControl(name, 'tab').click(),
    chooseOption: (label, option) => findControl(label, 'combobox').selectOption({ label: option }),

    async fillFields(textByLabel) {
      for (const [label, text] of Object.entries(textByLabel)) await findField(label).fill(text);
    },

    async pickDate(label, date) {
      await findControl(new RegExp(`^${label}, `)).click();
      await page.getByLabel('Date', { exact: true }).fill(date);
      await findControl('Done').click();
    },

    async swipeLeft(name) {
      const row = findControl(name).first();
      await row.scrollIntoViewIfNeeded();
      const { x, y, width, height } = await row.boundingBox();
      await page.mouse.move(x + width - 10, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width - 150, y + height / 2, { steps: 10 });
      await page.mouse.up();
    },
  };
}
