import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Path, Svg } from 'react-native-svg';
import { mapColors } from '../../config/theme.js';
import { useColors } from '../../context/ThemeContext.js';
import { createChartLayout } from '../../rules/track/drawing.js';
import Scrubber from './Scrubber.js';

const DOT_RADIUS = 5;
const MARGIN = DOT_RADIUS + 2;
const ROUND_LINE = { fill: 'none', strokeLinejoin: 'round', strokeLinecap: 'round' };

/** The whole `profile` as a faint line, with its `keptRuns` of samples filled in. A drag picks one. */
const ElevationPlot = ({ profile, keptRuns, picked, height, onPick }) => {
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const layout = useMemo(
    () => createChartLayout(profile, { width, height, margin: MARGIN }),
    [profile, width, height],
  );
  const terrain = useMemo(
    () => (
      <>
        <Path
          d={layout.linePath(profile)}
          stroke={colors.trough}
          strokeWidth={1.5}
          {...ROUND_LINE}
        />
        {keptRuns.length > 0 && (
          <>
            <Path d={keptRuns.map(layout.areaPath).join('')} fill={colors.selectedFill} />
            <Path
              d={keptRuns.map(layout.linePath).join('')}
              stroke={colors.accent}
              strokeWidth={2}
              {...ROUND_LINE}
            />
          </>
        )}
      </>
    ),
    [layout, profile, keptRuns, colors],
  );
  const [x, y] = picked ? layout.placeOf(picked) : [];

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.plot, { height }]}
    >
      {width > 0 && (
        <Scrubber onScrub={(atX) => onPick?.(layout.nearestTo(atX, keptRuns.flat()))}>
          <Svg aria-hidden width={width} height={height}>
            {terrain}
            {picked && (
              <>
                <Line x1={x} x2={x} y1={0} y2={height} stroke={colors.fieldBorder} />
                <Circle
                  cx={x}
                  cy={y}
                  r={DOT_RADIUS}
                  fill={mapColors.position}
                  stroke={mapColors.casing}
                  strokeWidth={2}
                />
              </>
            )}
          </Svg>
        </Scrubber>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  plot: { marginHorizontal: -MARGIN },
});

export default ElevationPlot;
