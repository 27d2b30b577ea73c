import { useTranslation } from 'react-i18next';
import StatTile from '../../components/StatTile.js';
import Wrap from '../../components/Wrap.js';
import { useFormat } from '../../context/ServicesContext.js';
import { themedStyles } from '../../context/ThemeContext.js';

const HeadlineFigures = ({ figures }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const tiles = [
    [t('traces.figures.distance'), format.distance(figures.distanceM)],
    [t('traces.figures.duration'), format.duration(figures.durationS)],
    [t('traces.figures.points'), format.count(figures.pointCount)],
  ];
  return (
    <Wrap>
      {tiles.map(([label, value]) => (
        <StatTile key={label} label={label} value={value} style={styles.tile} />
      ))}
    </Wrap>
  );
};

const useStyles = themedStyles((colors) => ({
  tile: { minWidth: '28%', padding: 0, backgroundColor: colors.transparent },
}));

export default HeadlineFigures;
