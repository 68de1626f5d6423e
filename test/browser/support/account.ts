import { createSolidImage } from '../../support/factories.ts';
import { openTab } from './phone.ts';

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function pressDialogButton(page, name) {
  return pressButton(page.getByRole('dialog'), name);
}

export async function openProfileRow(page, name) {
  await openTab(page, 'Profile');
  await pressButton(page, name);
}

/** Presses a PhotoField's "Add photo" and picks `bytes`, or a plain JPEG without them. */
export async function addPhoto(page, bytes?) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Add photo'),
  ]);
  const buffer = bytes ?? (await createSolidImage(200, 200).jpeg().toBuffer());
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
