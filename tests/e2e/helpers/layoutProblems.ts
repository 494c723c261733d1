import type { Locator, Page } from '@playwright/test';

import { SIZES } from '../../../theme/metrics';

const CONTROL_SELECTOR = [
  ...['button', 'checkbox', 'link', 'radio', 'switch', 'tab'].map((role) => `[role="${role}"]`),
  'input',
  'select',
  'textarea',
].join(',');

/** The elements whose own content is text. */
const TEXT_SELECTOR = 'xpath=.//*[text()[normalize-space()]][not(self::option)]';

/** A longer word, which only a user's own name contains, has to break on a small phone. */
const MAX_UNBROKEN_WORD_LENGTH = 20;

const locateVisible = (root: Locator, selector: string) =>
  root.locator(selector).filter({ visible: true });

function listSmallControls(root: Locator): Promise<string[]> {
  return locateVisible(root, CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls.flatMap((control) => {
        // A tap anywhere in the box around a text input or switch activates it.
        const box = control.matches('input, textarea') && control.closest('[tabindex]');
        const { width, height } = (box || control).getBoundingClientRect();
        if (Math.round(width) >= minSize && Math.round(height) >= minSize) return [];
        return `Control is ${width} x ${height}: ${control.ariaLabel ?? control.textContent}`;
      }),
    SIZES.touchTarget,
  );
}

/** Finds text with an ellipsis, or that extends sideways beyond a box that clips it. */
function listClippedTexts(root: Locator): Promise<string[]> {
  return locateVisible(root, TEXT_SELECTOR).evaluateAll((elements) => {
    const TOLERANCE = 1;

    function isClipped(element: Element): boolean {
      const { textOverflow, webkitLineClamp } = getComputedStyle(element);
      if (textOverflow === 'ellipsis' && element.scrollWidth > element.clientWidth) return true;
      if (webkitLineClamp !== 'none' && element.scrollHeight > element.clientHeight) return true;
      const text = element.getBoundingClientRect();
      for (let box = element.parentElement; box; box = box.parentElement) {
        const { overflowX } = getComputedStyle(box);
        if (overflowX === 'auto' || overflowX === 'scroll') return false;
        if (overflowX === 'visible' && box !== document.documentElement) continue;
        const { left, right } = box.getBoundingClientRect();
        if (text.left < left - TOLERANCE || text.right > right + TOLERANCE) return true;
      }
      return false;
    }

    return elements.filter(isClipped).map((element) => `Text is clipped: ${element.textContent}`);
  });
}

function listBrokenWords(root: Locator): Promise<string[]> {
  return locateVisible(root, TEXT_SELECTOR).evaluateAll(
    (elements, maxWordLength) =>
      elements
        .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
        .flatMap((node) =>
          [...node.data.matchAll(/[\p{L}\d]+/gu)].flatMap(({ 0: word, index }) => {
            const range = document.createRange();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
            return lineTops.size > 1 && word.length <= maxWordLength ? `Word breaks: ${word}` : [];
          }),
        ),
    MAX_UNBROKEN_WORD_LENGTH,
  );
}

export async function listLayoutProblems(page: Page): Promise<string[]> {
  // Behind a dialog, a swiped row is partly out of view on purpose.
  const root = page.locator('body, [role="alertdialog"]').last();
  return [
    ...(await listSmallControls(root)),
    ...(await listClippedTexts(root)),
    ...(await listBrokenWords(root)),
  ];
}
