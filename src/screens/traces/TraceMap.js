import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import IconButton from '../../components/IconButton.js';
import BaseMap from '../../components/map/BaseMap.js';
import {
  dotOverlay,
  endsOverlay,
  trackOverlay,
  zonesOverlay,
} from '../../components/map/overlays.js';
import { useTraceLine } from '../../components/map/use-trace-line.js';
import { useMarkersOverlay } from '../../components/markers/use-markers.js';
import { sizes, space } from '../../config/theme.js';
import { useAppStore } from '../../context/ServicesContext.js';
import { subtractRanges } from '../../rules/track/range-sets.js';
import { gapsBetween, keptRanges, wholeRange } from '../../rules/track/ranges.js';
import { framedBounds } from '../../rules/track/drawing.js';

const CHROME_INSET = { right: sizes.touch + space.md };
const FRAME_PADDING = { top: 24, right: CHROME_INSET.right + space.sm, bottom: 52, left: 40 };
const REFRAME_MS = 500;

const cameraOn = (bounds, durationMs) => ({
  bounds: framedBounds(bounds),
  padding: FRAME_PADDING,
  durationMs,
});

const useTrackOverlay = (variant, trace, ranges, view, id = variant) => {
  const lines = useTraceLine(trace, ranges, view);
  return useMemo(() => trackOverlay(lines, { variant, id }), [lines, variant, id]);
};

/**
 * A trace on the map, with the parts that its `cut` withholds or trims drawn differently. Given the
 * ranges that were `sent`, those are the red ones. What the cut keeps besides then looks trimmed
 * or, while Retry could still send it, stands out. `markers` is what `useMarkers` gives.
 *
 * `stretches` are marked as unmapped, and each new `focus`, `{ bounds }`, is brought into view.
 * With `onExpand`, it has a button for the full screen.
 */
const TraceMap = ({
  bounds,
  cut,
  sent,
  canRetry,
  markers,
  stretches,
  focus,
  dot,
  onExpand,
  style,
}) => {
  const { t } = useTranslation();
  const zones = useAppStore('preferences', (state) => state.zones);
  const [camera, setCamera] = useState(() => cameraOn(bounds, 0));
  const [view, setView] = useState(null);
  const [hasMoved, setHasMoved] = useState(false);
  const [lastFocus, setLastFocus] = useState(focus);
  if (focus !== lastFocus) {
    setLastFocus(focus);
    setCamera(cameraOn(focus.bounds, REFRAME_MS));
    setHasMoved(true);
  }

  const { trace, plan, ends } = cut ?? {};
  const trimmedRanges = trace && gapsBetween(keptRanges(trace), wholeRange(trace));
  const unsentRanges = sent ? subtractRanges(plan.ranges, sent) : [];
  const overlays = [
    useMemo(() => zonesOverlay(zones), [zones]),
    useTrackOverlay('trimmed', trace, trimmedRanges, view),
    useTrackOverlay('withheld', trace, plan?.withheld.ranges, view),
    useTrackOverlay(canRetry ? 'highlight' : 'trimmed', trace, unsentRanges, view, 'unsent'),
    useTrackOverlay('track', trace, sent || plan?.ranges, view),
    useTrackOverlay('unmapped', trace, stretches, view),
    useMemo(() => endsOverlay(ends?.[0], ends?.[1]), [ends]),
    useMarkersOverlay(markers?.list, view),
    useMemo(() => dotOverlay(dot, { id: 'chart-dot' }), [dot]),
  ];

  const handleReframe = () => {
    setCamera(cameraOn(bounds, REFRAME_MS));
    setHasMoved(false);
  };

  // A trim, or its undoing, changes what there is to frame.
  const [framed, setFramed] = useState(bounds);
  if (!shallow(framed, bounds)) {
    setFramed(bounds);
    handleReframe();
  }

  return (
    <View style={style}>
      <BaseMap
        accessibilityLabel={t('traces.map.label')}
        overlays={overlays}
        camera={camera}
        inset={(hasMoved || onExpand) && CHROME_INSET}
        onViewChange={setView}
        onUserPan={() => setHasMoved(true)}
        onPress={(place) => markers?.handlePress(place, view)}
        onLongPress={markers?.handleLongPress}
      />
      <View style={styles.buttons}>
        {hasMoved && (
          <IconButton
            variant="floating"
            icon="scan-outline"
            label={t('traces.map.reframe')}
            onPress={handleReframe}
          />
        )}
        {onExpand && (
          <IconButton
            variant="floating"
            icon="expand-outline"
            label={t('traces.map.expand')}
            onPress={onExpand}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});

export default TraceMap;
