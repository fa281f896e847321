const AXE_SOURCE = require.resolve('axe-core/axe.min.js');

/** What axe rates as serious or critical. A rail or list that reads as it did before is not judged again. */
export async function accessFaults(page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.addScriptTag({ path: AXE_SOURCE });
  return page.evaluate(async () => {
    const judged = (window.judgedPanes ??= new Set());
    const panes = [...document.querySelectorAll('[role=navigation], [aria-label=List]')];
    const exclude = panes.filter((pane) => judged.has(pane.textContent));
    for (const pane of panes)
      if (pane.querySelector('[aria-current]')) judged.add(pane.textContent);

    const { violations } = await window.axe.run(
      { exclude },
      { resultTypes: ['violations'], preload: false },
    );
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(
        ({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`,
      );
  });
}

/** Text that runs off the side of the screen, where nothing scrolls to it, with all text `scale` times its size. */
export function lostText(page, scale: number): Promise<string[]> {
  return page.evaluate((factor) => {
    const texts = [
      ...document.querySelectorAll('[role=main] [dir=auto]:not([aria-hidden])'),
    ].filter((text) => text.checkVisibility());
    const before = texts.map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      return { text, fontSize, lineHeight, cssText: text.style.cssText };
    });
    for (const { text, fontSize, lineHeight } of before) {
      Object.assign(text.style, {
        fontSize: `calc(${fontSize} * ${factor})`,
        lineHeight: `calc(${lineHeight} * ${factor})`,
      });
    }

    const scrollsSideways = (element) =>
      element &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));
    const lost = texts.filter((text) => {
      const { left, right, width } = text.getBoundingClientRect();
      return (
        text.textContent &&
        (left < -1 || right > innerWidth + 1 || width === 0) &&
        !scrollsSideways(text.parentElement)
      );
    });

    for (const { text, cssText } of before) text.style.cssText = cssText;
    return lost.map((text) => `lost at ${factor}×: ${text.textContent.slice(0, 40)}`);
  }, scale);
}
