import { useTranslation } from 'react-i18next';
import { useFormat } from '../context/ServicesContext.js';

/** Gives the words for what a zone covers, such as "31 points and 2 markers". */
export const useDescribeCovered = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = (count) => ({ count, number: format.count(count) });

  return ({ pointCount, markerCount }) => {
    const points = pointCount > 0 && t('zones.erase.points', counted(pointCount));
    const markers = markerCount > 0 && t('zones.erase.markers', counted(markerCount));
    return points && markers ? t('zones.erase.both', { points, markers }) : points || markers;
  };
};
