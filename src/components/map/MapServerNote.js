import { useTranslation } from 'react-i18next';
import { describeError } from '../../rules/app-error.js';
import MapNote from './MapNote.js';
import { useMapServerError } from './use-map-server.js';

/** Says why parts of the map are blank. */
const MapServerNote = ({ mapStyle, view }) => {
  const { t } = useTranslation();
  const error = useMapServerError(mapStyle, view);
  return error && <MapNote icon="cloud-offline-outline" text={describeError(t, error)} />;
};

export default MapServerNote;
