import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext.js';
import Row from '../Row.js';
import { useBusyAction } from '../use-busy-action.js';

/** What a long press on the map can add there. */
const PlaceChoices = ({ traceId, place, onMarker, onClose }) => {
  const { t } = useTranslation();
  const { markers } = useServices();
  const navigation = useNavigation();

  const [handleMarker] = useBusyAction(async () => {
    const id = await markers.add(traceId, place);
    onMarker({ ...place, id, timeMs: null, note: '' });
  });

  const handleZone = () => {
    onClose();
    navigation.navigate('ZoneEditor', place);
  };

  return (
    <>
      <Row icon="flag-outline" title={t('markers.here.marker')} onPress={handleMarker} />
      <Row icon="shield-outline" title={t('markers.here.zone')} onPress={handleZone} />
    </>
  );
};

export default PlaceChoices;
