import { button } from '../app';

export const press = (name) => (page) => button(page, name).click();

export async function show(page, [path, ...steps]) {
  await page.goto(path);
  await page.getByRole('heading', { level: 1 }).first().waitFor();
  for (const step of steps) await step(page);
  // Lets the screen's own reads arrive.
  await page.waitForTimeout(200);
}
