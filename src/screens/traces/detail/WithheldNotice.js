import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import { useFormat } from '../../../context/ServicesContext.js';

const MAX_NAMED_ZONES = 3;

/** Says how much of a trace its owner's zones keep on the phone, and which zones do. */
const WithheldNotice = ({ plan, isUploaded }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { zones, pointCount, distanceM } = plan.withheld;
  if (zones.length === 0) return null;

  const names = zones.slice(0, MAX_NAMED_ZONES).map(({ name }) => t('traces.quoted', { name }));
  if (zones.length > MAX_NAMED_ZONES) names.push('…');
  const isAllWithheld = plan.pointCount === 0;
  const amount = {
    count: pointCount,
    points: format.count(pointCount),
    distance: format.distance(distanceM),
  };
  const sentences = [
    t('traces.withheld.why', { count: zones.length, zones: names.join(', ') }),
    isUploaded ? t('traces.withheld.afterUpload') : t('traces.withheld.beforeUpload'),
  ];

  const handleEdit = () =>
    zones.length === 1
      ? navigation.navigate('ZoneEditor', { zoneId: zones[0].id })
      : navigation.navigate('Zones');

  return (
    <Banner
      tone={isAllWithheld ? 'warning' : 'waiting'}
      icon="shield-checkmark-outline"
      title={isAllWithheld ? t('traces.withheld.all') : t('traces.withheld.amount', amount)}
      message={sentences.join(' ')}
      actionLabel={isAllWithheld && t('traces.withheld.edit', { count: zones.length })}
      onAction={handleEdit}
    />
  );
};

export default WithheldNotice;
