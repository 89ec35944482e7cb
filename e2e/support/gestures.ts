import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Text on the screen that is on top. The screens under it stay in the page, hidden. */
export const shown = (page, text, exact = true) =>
  page.getByText(text, { exact }).and(page.locator(':not(#splash *)')).filter({ visible: true });

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** A button, a link, a tab or a choice, by its name. */
export function control(page, name) {
  const named = (role) => page.getByRole(role, { name, exact: true });
  return ['link', 'tab', 'radio', 'checkbox', 'switch'].reduce((any, role) => any.or(named(role)), named('button'));
}

export const tap = (page, name) => control(page, name).click();

export const tapInSheet = (page, name) => tap(page.getByRole('dialog'), name);

export const goToTab = (page, name) => page.getByRole('navigation').getByRole('link', { name }).click();

export async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

/** Opens a picker, types in its search box if `typed` is given, and takes the first option that starts with `option`. */
export async function pick(page, label, option, typed) {
  await page.getByRole('button', { name: new RegExp(`^${label}(,|$)`) }).click();
  const sheet = page.getByRole('dialog');
  if (typed) await sheet.getByRole('searchbox').fill(typed);
  await sheet
    .getByRole('button', { name: new RegExp(`^${option}`) })
    .first()
    .click();
}

export async function chooseFiles(page, button, ...files) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, button);
  const payload = async (file) => ({
    name: file.name,
    mimeType: file.type,
    buffer: Buffer.from(await file.arrayBuffer()),
  });
  await (await chooser).setFiles(await Promise.all(files.map(payload)));
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`)).toEqual([]);
}

export function dayOfNextMonth(page, day) {
  const month = new Date(new Date().getFullYear(), new Date().getMonth() + 1);
  return page.getByTestId(`react-native-paper-dates-day-${month.getFullYear()}-${month.getMonth()}-${day}`);
}

export async function pickDayNextMonth(page, label, day) {
  await page.getByRole('button', { name: new RegExp(`^${label},`) }).click();
  await tapInSheet(page, 'Next');
  await dayOfNextMonth(page, day).click();
}
