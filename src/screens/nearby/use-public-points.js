import { useEffect, useMemo, useState } from 'react';
import { MAX_AREA_PAGES } from '../../rules/nearby/loaded-area.js';
import { publicPointsOverlay, toPointSource } from './nearby-overlays.js';

const UNUSED = { page: undefined, source: toPointSource([]) };
// The phone's map needs its layers to stay. An area across 180° can have one short page extra.
const NOTHING_DRAWN = Array(MAX_AREA_PAGES + 1).fill(UNUSED);

/** The grey points as an overlay. The map gets one page a frame: all at once would stall it. */
export const usePublicPoints = ({ pages }, isFaint = false) => {
  const [drawn, setDrawn] = useState(NOTHING_DRAWN);

  useEffect(() => {
    const next = drawn.findIndex(({ page }, index) => page !== pages[index]);
    if (next === -1) return undefined;
    const redraw = (slot, index) => {
      const page = pages[index];
      if (!page) return UNUSED;
      return index === next ? { page, source: toPointSource(page.traces) } : slot;
    };
    const frame = requestAnimationFrame(() => setDrawn(drawn.map(redraw)));
    return () => cancelAnimationFrame(frame);
  }, [drawn, pages]);

  return useMemo(() => {
    const sources = drawn.map(({ source }) => source);
    return publicPointsOverlay(sources, isFaint);
  }, [drawn, isFaint]);
};
