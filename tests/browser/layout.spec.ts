import { expect } from '@playwright/test';
import { RIGHT_PANEL_KEYS } from '@mantel/common/board/config';
import { test } from './fixtures';

const PANEL_KEYS = ['agenda', ...RIGHT_PANEL_KEYS];
const PANEL_COMBINATIONS = Array.from({ length: 2 ** PANEL_KEYS.length }, (_, bits) =>
  PANEL_KEYS.filter((_key, index) => bits & (1 << index)),
);

/** The clock is at its widest, and the offline notice has a weekday. */
const LATE_EVENING = '2027-05-14T22:48:00-07:00';

/** Runs in the page. Lists what overlaps, leaves its panel or the safe area, or is cut short. */
function listLayoutFaults(): string[] {
  const scale = innerWidth / 1920;
  const tolerance = 1.5 * scale;
  const faults: string[] = [];

  function checkBoxes(boxes: { name: string; rect: DOMRect }[], bounds: DOMRect): void {
    for (const [index, { name, rect }] of boxes.entries()) {
      const overhang = Math.max(
        bounds.left - rect.left,
        bounds.top - rect.top,
        rect.right - bounds.right,
        rect.bottom - bounds.bottom,
      );
      if (overhang > tolerance) faults.push(`"${name}" is out of bounds`);
      for (const other of boxes.slice(index + 1)) {
        const overlapX =
          Math.min(rect.right, other.rect.right) - Math.max(rect.left, other.rect.left);
        const overlapY =
          Math.min(rect.bottom, other.rect.bottom) - Math.max(rect.top, other.rect.top);
        if (Math.min(overlapX, overlapY) > tolerance) {
          faults.push(`"${name}" overlaps "${other.name}"`);
        }
      }
    }
  }

  /** A line box has empty space above and below its glyphs, which may overlap. */
  function getGlyphBox(text: HTMLElement) {
    const range = document.createRange();
    range.selectNodeContents(text);
    const { x, y, width, height } = range.getBoundingClientRect();
    const inset = 0.22 * parseFloat(getComputedStyle(text).fontSize);
    return { name: text.innerText, rect: new DOMRect(x, y + inset, width, height - 2 * inset) };
  }

  const regions = [
    ...document.querySelectorAll<HTMLElement>(
      '[data-testid^="panel-"], [data-testid="board-header"]',
    ),
  ];
  const safeArea = new DOMRect(76 * scale, 48 * scale, 1768 * scale, 984 * scale);
  checkBoxes(
    regions.map((region) => ({
      name: region.dataset.testid ?? '',
      rect: region.getBoundingClientRect(),
    })),
    safeArea,
  );
  for (const region of regions) {
    const texts = [...region.querySelectorAll<HTMLElement>('[dir="auto"]')].filter(
      (text) => text.innerText,
    );
    checkBoxes(texts.map(getGlyphBox), region.getBoundingClientRect());
    for (const text of texts) {
      if (text.scrollWidth > text.clientWidth + 1) faults.push(`"${text.innerText}" is cut short`);
    }
  }
  return faults;
}

for (const scenario of ['nothing-selected', 'overflow', 'winter']) {
  for (const viewport of [
    { width: 1920, height: 1080 },
    { width: 960, height: 540 },
  ]) {
    test(`nothing clips or overlaps in any panel combination: ${scenario} at ${viewport.width}`, async ({
      context,
      openApp,
    }) => {
      await context.clock.setSystemTime(LATE_EVENING);
      const tv = await openApp('tv', `scenario=${scenario}`);
      await tv.setViewportSize(viewport);
      await expect(tv.getByTestId('board')).toHaveCSS('width', `${viewport.width}px`);

      for (const panelKeys of PANEL_COMBINATIONS) {
        await tv.evaluate(`mantel.showPanels(...${JSON.stringify(panelKeys)})`);
        await expect(tv.getByTestId(/^panel-/)).toHaveCount(panelKeys.length);

        expect
          .soft(await tv.evaluate(listLayoutFaults), `Panels: ${panelKeys.join(', ')}`)
          .toEqual([]);
      }
    });
  }
}
