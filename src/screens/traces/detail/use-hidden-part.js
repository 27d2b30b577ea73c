import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../context/ServicesContext.js';
import { mayBeOnline, mayBeOnlineOutside } from '../../../rules/receipts.js';

const MAX_NAMED_ZONES = 3;

/**
 * What stays on the phone: `trimmedCount` points, and `byZones`, a Banner's props that say how much
 * the zones hide and which do. `isAll` if they leave nothing.
 */
export const useHiddenPart = (trace, plan) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  // Where hidden points may have gone all the same, the receipt says so instead.
  if (!plan || mayBeOnlineOutside(trace, plan.ranges)) return { trimmedCount: 0 };

  const trimmedCount = trace.storedPointCount - trace.pointCount;
  const { zones, pointCount, distanceM } = plan.withheld;
  if (zones.length === 0) return { trimmedCount };

  const names = zones.slice(0, MAX_NAMED_ZONES).map(({ name }) => t('traces.quoted', { name }));
  if (zones.length > MAX_NAMED_ZONES) names.push('…');
  const isAll = plan.pointCount === 0;
  const amount = {
    count: pointCount,
    points: format.count(pointCount),
    distance: format.distance(distanceM),
  };
  const sentences = [
    t('traces.withheld.why', { count: zones.length, zones: names.join(', ') }),
    mayBeOnline(trace) ? t('traces.withheld.afterUpload') : t('traces.withheld.beforeUpload'),
  ];

  const byZones = {
    icon: 'shield-checkmark-outline',
    title: isAll ? t('traces.withheld.all') : t('traces.withheld.amount', amount),
    message: sentences.join(' '),
    actionLabel: t('traces.withheld.edit', { count: zones.length }),
    onAction: () =>
      zones.length === 1
        ? navigation.navigate('ZoneEditor', { zoneId: zones[0].id })
        : navigation.navigate('Zones'),
  };
  return { trimmedCount, isAll, byZones };
};
