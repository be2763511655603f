import type { App } from './app';

/** Lists each text in a field whose glyphs are truncated, overflow the cell or overlap another. */
export function findClippedText(app: App): Promise<string[]> {
  return app.screen.getByRole('group').evaluateAll((cells) => {
    type Bounds = Pick<DOMRect, 'left' | 'right' | 'top' | 'bottom'>;
    const context = document.createElement('canvas').getContext('2d')!;

    function measureGlyphBounds(element: HTMLElement): Bounds {
      const range = document.createRange();
      range.selectNodeContents(element);
      const { left, right, top } = range.getBoundingClientRect();
      const { fontSize, fontFamily } = getComputedStyle(element);
      context.font = `${fontSize} ${fontFamily}`;
      const metrics = context.measureText(element.innerText);
      const baseline = top + metrics.fontBoundingBoxAscent;
      return {
        left,
        right,
        top: baseline - metrics.actualBoundingBoxAscent,
        bottom: baseline + metrics.actualBoundingBoxDescent,
      };
    }

    const isInside = (inner: Bounds, outer: Bounds) =>
      inner.left >= outer.left &&
      inner.right <= outer.right &&
      inner.top >= outer.top &&
      inner.bottom <= outer.bottom;

    const areOverlapping = (a: Bounds, b: Bounds) =>
      a.left < b.right && a.right > b.left && a.top < b.bottom && a.bottom > b.top;

    return cells.flatMap((cell) => {
      const texts = [...cell.querySelectorAll<HTMLElement>('[dir]:not(:empty)')];
      if (texts.length < 2) return [`no label or no value in ${cell.ariaLabel}`];
      const allBounds = texts.map(measureGlyphBounds);
      return texts
        .filter((text, index) => {
          const bounds = allBounds[index]!;
          const isTruncated = bounds.right > text.getBoundingClientRect().right + 0.1;
          const hasOverlap = allBounds.some(
            (other) => other !== bounds && areOverlapping(other, bounds),
          );
          return isTruncated || hasOverlap || !isInside(bounds, cell.getBoundingClientRect());
        })
        .map((text) => `"${text.textContent}" in ${cell.ariaLabel}`);
    });
  });
}
