import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Card from '../../../components/Card.js';
import StatTile from '../../../components/StatTile.js';
import Wrap from '../../../components/Wrap.js';
import { useFormat } from '../../../context/ServicesContext.js';

/** At normal text size. Tiles grow from one width, so that their columns line up. */
const MIN_TILE_WIDTH = 120;

const StatisticsCard = ({ trace }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const tileStyle = { flexBasis: MIN_TILE_WIDTH * useWindowDimensions().fontScale };
  const tiles = [
    [t('traces.figures.ascent'), format.length(trace.ascentM)],
    [t('traces.figures.descent'), format.length(trace.descentM)],
    [t('traces.figures.averageSpeed'), format.speed(trace.averageSpeedMps)],
    [t('traces.figures.topSpeed'), format.speed(trace.topSpeedMps)],
    [t('traces.figures.movingTime'), format.duration(trace.movingS)],
    [t('traces.figures.segments'), format.count(trace.segmentCount)],
  ];
  return (
    <Card title={t('traces.figures.title')}>
      <Wrap>
        {tiles.map(([label, value]) => (
          <StatTile key={label} label={label} value={value} style={tileStyle} />
        ))}
      </Wrap>
    </Card>
  );
};

export default StatisticsCard;
