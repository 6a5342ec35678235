import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** `accent.fill` of both themes, as the browser reports it. */
const PRIMARY_BUTTON_COLOR = 'rgb(255, 194, 26)';

export async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A phone detaches covered screens; the browser keeps them in the document.
    .exclude('[aria-hidden="true"]')
    // A phone scrolls by touch, so a scroll view needs no keyboard focus.
    .options({
      resultTypes: ['violations'],
      rules: { 'scrollable-region-focusable': { enabled: false } },
    })
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 160)}`),
    );
}

export function findSmallTouchTargets(page: Page) {
  const roles = [
    'button',
    'tab',
    'radio',
    'checkbox',
    'switch',
    'link',
    'textbox',
    'searchbox',
  ] as const;
  const controls = roles.map((role) => page.getByRole(role)).reduce((all, next) => all.or(next));

  return controls.evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter(
        ({ offsetWidth, offsetHeight }) =>
          offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44,
      )
      .map(
        (element) =>
          `${element.ariaLabel ?? element.innerText}: ${element.offsetWidth}x${element.offsetHeight}`,
      ),
  );
}

/** Words of ordinary length that wrap in the middle because their box is too narrow. */
export function findBrokenWords(page: Page) {
  return page.evaluate(() => {
    const brokenWords: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();

    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (node.parentElement?.closest('[aria-hidden="true"]')) {
        continue;
      }
      for (const match of node.textContent?.matchAll(/(?<=^|\s)\p{L}{2,24}(?=[\s.,?!:]|$)/gu) ??
        []) {
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const lineTops = [...range.getClientRects()]
          .filter(({ width }) => width > 0)
          .map(({ top }) => top);
        if (new Set(lineTops).size > 1) {
          brokenWords.push(match[0]);
        }
      }
    }
    return brokenWords;
  });
}

/** Primary buttons, and buttons labelled `retryLabel`, that show in full only after scrolling. */
export function findActionsBelowFold(page: Page, retryLabel: string) {
  return page.getByRole('button').evaluateAll(
    (buttons: HTMLElement[], { color, label }) => {
      function isBelowFold(button: HTMLElement) {
        let unscrolledBottom = button.getBoundingClientRect().bottom;
        for (let parent = button.parentElement; parent; parent = parent.parentElement) {
          unscrolledBottom += parent.scrollTop;
          const hiddenHeight = Math.round(unscrolledBottom - parent.getBoundingClientRect().bottom);
          if (hiddenHeight > 0 && getComputedStyle(parent).overflowY !== 'visible') {
            return true;
          }
        }
        return false;
      }

      return buttons
        .filter(
          (button) =>
            getComputedStyle(button).backgroundColor === color || button.ariaLabel === label,
        )
        .filter(isBelowFold)
        .map((button) => button.ariaLabel);
    },
    { color: PRIMARY_BUTTON_COLOR, label: retryLabel },
  );
}
