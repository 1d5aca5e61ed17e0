import { space, touchTarget } from '@stickleaf/tokens';
import { MAX_SCALE, MIN_SCALE, type Size } from '@stickleaf/types';
import { frameCorners } from './touch/frame.worklet';
import type { Area, PosedShape, Stage } from './touch/stage';

export const TOOLS_HEIGHT = 56;
export const SELECTION_BAR_HEIGHT = 58;
export const EDGE_TAB: Size = { width: 140, height: 50 };
const DATE_LINES_HEIGHT = 58;
/** The corner that Today, Search, Settings and the arrows cover. */
const TOP_BUTTONS: Size = { width: 200, height: 2 * touchTarget + space.xs };

/** The band of the page between the buttons above and the tools below. */
export interface OpenBand {
  top: number;
  underDate: number;
  bottom: number;
}

export function openBandOf(page: Size, edges: { top: number; aboveTabs: number }): OpenBand {
  return {
    top: edges.top + TOP_BUTTONS.height,
    underDate: edges.top + TOP_BUTTONS.height + DATE_LINES_HEIGHT,
    bottom: page.height - edges.aboveTabs - TOOLS_HEIGHT,
  };
}

/** Where the middle of a finger-sized target can go. */
function fingerRoom(width: number, top: number, bottom: number): Area {
  const half = touchTarget / 2;
  return { left: half, top: top + half, right: width - half, bottom: bottom - half };
}

export function stageOf(
  page: Size,
  band: OpenBand,
  pointsPerUnit: number,
  withTab: boolean,
): Stage {
  const rightEdgeTop = withTab ? band.underDate + EDGE_TAB.height : band.top;
  return {
    ...page,
    pointsPerUnit,
    minScale: MIN_SCALE,
    maxScale: MAX_SCALE,
    touchTarget,
    clearAreas: [
      fingerRoom(page.width, rightEdgeTop, band.bottom),
      fingerRoom(page.width - EDGE_TAB.width, band.top, band.bottom),
      fingerRoom(page.width - TOP_BUTTONS.width, band.top - TOP_BUTTONS.height, band.bottom),
    ],
  };
}

/** Puts the selection bar above the tools, or under the date if it would hide more there. */
export function layOutSelection(
  selected: PosedShape | undefined,
  stage: Stage,
  band: OpenBand,
): { barTop: number; handleArea: Area } {
  const low = band.bottom - space.md - SELECTION_BAR_HEIGHT;
  const high = band.underDate;
  const underHigh = high + SELECTION_BAR_HEIGHT;
  const heights = selected ? frameCorners(selected, stage).map(({ y }) => y) : [];
  const hiddenLow = Math.max(...heights) - low;
  const hiddenHigh = underHigh - Math.min(...heights);
  return hiddenLow > Math.max(0, hiddenHigh)
    ? { barTop: high, handleArea: fingerRoom(stage.width, underHigh, band.bottom) }
    : { barTop: low, handleArea: fingerRoom(stage.width, band.top, low) };
}
