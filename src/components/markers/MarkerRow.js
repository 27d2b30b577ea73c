import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/ServicesContext.js';
import { attachedKinds } from '../../rules/survey/attachments.js';
import { markerIcon, markerTitle } from '../../rules/survey/describe-marker.js';
import Row from '../Row.js';
import MarkerIcon from './MarkerIcon.js';

const MarkerRow = ({ marker, ...rowProps }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const title = markerTitle(t, marker);
  const details = [
    marker.timeMs !== null && format.time(marker.timeMs),
    marker.side && t(`markers.sides.${marker.side}`),
    ...attachedKinds(marker).map((kind) => t(`markers.kinds.${kind}`)),
    marker.note,
  ];
  return (
    <Row
      leading={<MarkerIcon name={markerIcon(marker)} />}
      title={title}
      detail={details.filter((detail) => detail && detail !== title).join(' · ')}
      {...rowProps}
    />
  );
};

export default MarkerRow;
