import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Text grows up to its `maxFontSizeMultiplier`, and nothing else grows. */
function growText(scale: number): void {
  const scaled = (css: string): string =>
    css.replace(
      /(font-size|line-height): ?([\d.]+px)/g,
      `$1:calc($2 * var(--text-scale, ${scale}))`,
    );
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    return insertRule.call(this, scaled(rule), index);
  };
  new MutationObserver(() => {
    for (const text of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
      // The web's Text drops the prop, so it is read from the component that drew the element.
      let fiber = Object.entries(text).find(([key]) => key.startsWith('__reactFiber'))?.[1] as
        | Fiber
        | null
        | undefined;
      let limit: number | undefined;
      for (; fiber && !limit; fiber = fiber.return) {
        limit = fiber.memoizedProps?.maxFontSizeMultiplier;
      }
      if (limit) text.style.setProperty('--text-scale', String(Math.min(limit, scale)));
      text.style.cssText = scaled(text.style.cssText);
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Scales text as a phone's setting does, `fontScale` included. Service workers must be blocked. */
export async function scaleText(page: Page, scale: number): Promise<void> {
  await page.addInitScript(growText, scale);
  await page.route('**/_expo/**/entry-*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${scale},`);
    await route.fulfill({ response, body });
  });
}

/** Each word that is split across lines, or that runs out of its box or off the screen. */
export function misfitWords(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    await document.fonts.ready;
    const misfits = new Set<string>();
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = texts.nextNode(); node; node = texts.nextNode()) {
      const text = node.parentElement?.closest('[dir=auto]');
      if (!text?.checkVisibility() || text.closest('[aria-hidden=true]')) continue;
      const box = text.parentElement?.getBoundingClientRect() ?? new DOMRect();
      // The date strip scrolls past the screen's edge.
      const edge = text.closest('[role=tablist][aria-label=Day]') ? Infinity : innerWidth;
      // Longer words, such as addresses, may have to be split.
      for (const word of node.textContent?.matchAll(/(?<![\w@./])[\p{L}\d:€]{2,13}(?![\w@])/gu) ??
        []) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const [line, ...more] = range.getClientRects();
        if (!line) continue;
        const outside = line.left < box.left - 1 || line.right > Math.min(box.right, edge) + 1;
        if (outside || more.some(({ top }) => top > line.top + 1)) misfits.add(word[0]);
      }
    }
    return [...misfits];
  });
}
