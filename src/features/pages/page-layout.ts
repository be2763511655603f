import type { DataSlot } from '@/core/fields/data-page';
import { FIELDS } from '@/core/fields/field-table';
import { clamp } from '@/core/math';
import { NO_VALUE } from '@/core/units';
import type { Size } from '@/ui/use-size';

export interface Cell extends Size {
  x: number;
  y: number;
  padding: number;
  labelSize: number;
  /** Below the label. */
  valueBox: Size & { top: number };
  /** The size of the field's ordinary values. */
  valueSize: number;
}

type Row = [cells: number, heightShare: number];

/** The rows for 1 to 8 slots. */
// prettier-ignore
const LAYOUTS: Row[][] = [
  [[1, 1]],
  [[1, 3], [1, 2]],
  [[1, 3], [1, 2], [1, 2]],
  [[1, 8], [1, 6], [2, 5]],
  [[1, 5], [2, 3], [2, 3]],
  [[1, 9], [1, 6], [2, 5], [2, 5]],
  [[1, 9], [2, 5], [2, 5], [2, 5]],
  [[1, 9], [1, 6], [2, 5], [2, 5], [2, 5]],
];

/** Barlow Semi Condensed SemiBold with tabular figures, in ems. */
export const FIGURES = { lineHeight: 1.2, baseline: 1, height: 0.7, commaDepth: 0.1 };
const DIGIT_ADVANCE = 0.507;
const ADVANCES: Record<string, number> = {
  '.': 0.242,
  ',': 0.232,
  ':': 0.304,
  '−': 0.465,
};
/** Any larger, and it reads as a bar and not as a missing value. */
const LARGEST_DASH = 56;
const MIN_LEGIBLE_VALUE_SIZE = 24;

function sizeToFit(text: string, box: Size): number {
  let ems = 0;
  for (const character of text) ems += ADVANCES[character] ?? DIGIT_ADVANCE;
  const size = Math.min(box.width / ems, box.height / (FIGURES.height + 2 * FIGURES.commaDepth));
  return Math.max(1, Math.floor(size));
}

/** A value keeps its cell's size, and shrinks only when it gains more digits than fit. */
export function valueSizeIn(cell: Cell, text: string): number {
  if (text === NO_VALUE) return Math.min(cell.valueSize, LARGEST_DASH);
  return Math.min(cell.valueSize, sizeToFit(text, cell.valueBox));
}

/** Cells side by side share a size of figures, and none is larger than the first slot's. */
export function layOutPage(
  slots: readonly DataSlot[],
  page: Size,
  rows = LAYOUTS[slots.length - 1] ?? [],
): Cell[] {
  const shares = rows.reduce((sum, [, share]) => sum + share, 0);
  const padding = page.width < 360 ? 8 : 12;
  const cells: Cell[] = [];
  let y = 0;
  for (const [count, share] of rows) {
    const width = page.width / count;
    const height = (page.height * share) / shares;
    const labelSize = clamp(Math.round(height / 7), 11, page.width < 360 ? 13 : 15);
    const top = labelSize * 1.7;
    const valueBox = { top, width: width - 2 * padding, height: height - top - padding };
    const valueSize = Math.min(
      cells[0]?.valueSize ?? Infinity,
      // Three digits that filled their cell would read as one number with their neighbour's.
      count > 1 ? sizeToFit('00.0', valueBox) : Infinity,
      ...slots
        .slice(cells.length, cells.length + count)
        .map(({ fieldType }) => sizeToFit(FIELDS[fieldType].widest, valueBox)),
    );
    for (let column = 0; column < count; column++) {
      cells.push({ x: column * width, y, width, height, padding, labelSize, valueBox, valueSize });
    }
    y += height;
  }
  return cells;
}

/** Omits trailing slots until every value is legible, for a page whose height a banner reduces. */
export function layOutLegibleCells(slots: readonly DataSlot[], page: Size): Cell[] {
  const cells = layOutPage(slots, page);
  const isLegible = cells.every(({ valueSize }) => valueSize >= MIN_LEGIBLE_VALUE_SIZE);
  return isLegible || slots.length === 1 ? cells : layOutLegibleCells(slots.slice(0, -1), page);
}
