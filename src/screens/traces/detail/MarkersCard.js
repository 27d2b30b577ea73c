import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import Icon from '../../../components/Icon.js';
import Row from '../../../components/Row.js';
import { mapColors } from '../../../config/theme.js';
import { useFormat } from '../../../context/ServicesContext.js';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

const MarkerRow = ({ marker, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const kind = marker.preset && t(`markers.presets.${marker.preset}`);
  const details = [marker.timeMs !== null && format.time(marker.timeMs), kind && marker.note];
  return (
    <Row
      isPlain
      leading={<Icon name="location" color={mapColors.marker} />}
      title={kind || marker.note || t('markers.title')}
      detail={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
};

const MarkersCard = ({ markers, onMarkerPress }) => {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);
  const hiddenCount = markers.length - shownCount;
  return (
    <Card title={t('traces.markers.title')}>
      {markers.slice(0, shownCount).map((marker) => (
        <MarkerRow key={marker.id} marker={marker} onPress={() => onMarkerPress(marker)} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          label={t('traces.markers.showMore', { number: Math.min(hiddenCount, MORE_SHOWN) })}
          onPress={() => setShownCount(shownCount + MORE_SHOWN)}
        />
      )}
    </Card>
  );
};

export default MarkersCard;
