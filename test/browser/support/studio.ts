import { getBody } from '../../support/httpClient.ts';
import { pressButton, pressDialogButton } from './account.ts';
import { expect } from './fixtures.ts';
import { openTab } from './phone.ts';

export function getTextField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** `textByLabel` maps the label of each text field to its new text. */
export async function fillTextFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await getTextField(page, label).fill(text);
  }
}

export async function openNewEvent(page) {
  await openTab(page, 'Studio');
  await pressButton(page, 'New event');
}

/** Opens the first event of Studio's current list that has `title`. */
export async function openOwnEvent(page, title) {
  await page.getByRole('button', { name: title }).first().click();
  await expect(page.getByRole('heading', { name: 'Manage event' })).toBeVisible();
}

/** `label` is such as "Start date", and `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateOrTime(page, label, value) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('dialog').getByRole('textbox', { name: label }).fill(value);
  await pressDialogButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function selectOption(page, label, optionName) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill(optionName);
  await page.getByRole('radio', { name: optionName }).click();
}

export async function listOwnEvents(teacher, group) {
  return (await getBody(teacher.get('/studio/events', { group }))).items;
}
