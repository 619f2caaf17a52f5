import { expect, test, type Page } from '@playwright/test';

const EMAIL = 'owner@example.com';
const PASSWORD = 'correct horse battery';

function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function enterLogin(page: Page) {
  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.keyboard.press('Enter');
}

test('from a description in the chat to an estimate on a second device', async ({
  page,
  browser,
}) => {
  const url = process.env.PREVIEW_URL as string;
  const wallTiles = /^Wall tiles/;

  await test.step('sign up and make a project', async () => {
    await page.goto(url);
    await button(page, 'Create an account').click();
    await page.getByLabel('Your name').fill('Owner');
    await enterLogin(page);
    await button(page, 'Create your first project').click();
    await page.getByLabel('Name', { exact: true }).fill('My flat');
    await button(page, /^Assistant/).click();
  });

  await test.step('describe the work and answer the questions', async () => {
    await page
      .getByLabel('Message')
      .fill(
        'Redo my 5 m² bathroom with a walk-in shower, third floor, no lift',
      );
    await button(page, 'Send').click();
    await button(page, 'Same layout').click();
    await button(page, 'No toilet').click();
  });

  await test.step('accept the lines and finish', async () => {
    await button(page, 'Accept').click();
    await expect(page.getByText(/no lift \+/)).toBeVisible();
    await button(page, /^Accept all/).click();
    await button(page, 'Finish').click();
    await expect(button(page, wallTiles)).toContainText('18 m² ×');
  });

  await test.step('edit a line', async () => {
    await button(page, wallTiles).click();
    await page.getByLabel('Quantity').fill('2,5');
    await page.getByLabel('Standard price').fill('19.99');
    await button(page, 'Save').click();
    await expect(button(page, wallTiles)).toContainText('€49.98');
  });

  async function expectEditedLine(device: Page) {
    await button(device, /My flat/).click();
    await button(device, /^Open the estimate/).click();
    await expect(button(device, wallTiles)).toContainText('€49.98');
  }

  await test.step('find it after a restart', async () => {
    await page.reload();
    await expectEditedLine(page);
  });

  await test.step('find it on a second device', async () => {
    const secondDevice = await browser.newPage();
    await secondDevice.goto(url);
    await enterLogin(secondDevice);
    await expectEditedLine(secondDevice);
  });
});
