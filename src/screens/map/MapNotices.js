import Banner from '../../components/Banner.js';
import SyncNotice from '../../components/SyncNotice.js';
import RecordingNotices from './RecordingNotices.js';

/** The banners over the map, most urgent first. */
const MapNotices = ({ nearbyNotice, children }) => (
  <>
    <RecordingNotices />
    <SyncNotice />
    {nearbyNotice && <Banner icon="people-outline" {...nearbyNotice} />}
    {children}
  </>
);

export default MapNotices;
