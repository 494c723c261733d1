import { expect, test } from '@playwright/test';

test('a double tap on "I understand" does not answer the question that follows', async ({
  page,
}) => {
  await page.clock.install({ time: 0 });
  await page.goto('/');
  const box = await page.getByRole('button', { name: 'I understand' }).boundingBox();
  const tapFooter = () => page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
  await page.clock.pauseAt(60_000);

  await tapFooter();
  await page.clock.runFor(300);
  await page.getByText('Question 1 of 3').waitFor();
  await tapFooter();
  await page.clock.runFor(1000);

  await expect(page.getByText('Question 1 of 3')).toBeVisible();
});
