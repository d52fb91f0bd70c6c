import type { Page } from '@playwright/test';

/** The controls on the page that are too small for a thumb. */
export function smallTargets(page: Page): Promise<string[]> {
  const controls = page.locator(
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]'
  );
  return controls.filter({ visible: true }).evaluateAll((all) =>
    all.flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      return Math.min(width, height) < 43.5 ? `${control.ariaLabel ?? control.textContent}: ${width}×${height}` : [];
    })
  );
}

/** The texts that run off the side of the screen, unless they are in something that scrolls or pans that way. */
export function overflowingTexts(page: Page): Promise<string[]> {
  return page
    .locator('[dir=auto]')
    .filter({ visible: true })
    .evaluateAll((all) => {
      const slides = (element: Element | null): boolean =>
        element !== null &&
        (element.matches('.leaflet-container') ||
          getComputedStyle(element).overflowX === 'auto' ||
          slides(element.parentElement));
      return all.flatMap((text) => {
        const { left, right } = text.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !slides(text) ? String(text.textContent) : [];
      });
    });
}
