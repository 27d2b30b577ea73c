import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import MarkerRow from '../../../components/markers/MarkerRow.js';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

const MarkersCard = ({ markers, onMarkerPress }) => {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);
  const hiddenCount = markers.length - shownCount;
  return (
    <Card title={t('traces.markers.title')}>
      {markers.slice(0, shownCount).map((marker) => (
        <MarkerRow isPlain key={marker.id} marker={marker} onPress={() => onMarkerPress(marker)} />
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
