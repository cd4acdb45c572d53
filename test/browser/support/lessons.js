import { expect } from '@playwright/test';
import { waitForNeck } from './app';

export async function openLesson(page, title) {
  await page.goto('/lessons');
  await page.getByTestId('lesson-row').filter({ hasText: title }).tap();
  await waitForNeck(page);
}

export async function setTempo(page, percent) {
  const slider = page.getByTestId('lesson-tempo');
  for (let count = 0; count < Math.abs(percent - 100) / 5; count++) {
    await slider.press(percent > 100 ? 'ArrowRight' : 'ArrowLeft');
  }
  await expect(slider).toHaveAttribute('aria-valuetext', `${percent}%`);
}
