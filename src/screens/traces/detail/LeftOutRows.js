import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/Row.js';
import { useFormat } from '../../../context/ServicesContext.js';

/** Explains the map's dotted and dashed lines, and leads to the zone or trim behind each. */
const LeftOutRows = ({ trace, hidden: { byZones, isAll, trimmedCount } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isUploading = trace.uploadState === 'uploading';
  return (
    <>
      {byZones && !isAll && (
        <Row
          icon={byZones.icon}
          title={byZones.title}
          detail={byZones.message}
          accessibilityHint={byZones.actionLabel}
          onPress={byZones.onAction}
        />
      )}
      {trimmedCount > 0 && (
        <Row
          icon="cut-outline"
          title={t('traces.trim.action')}
          detail={t('traces.trim.note', {
            count: trimmedCount,
            points: format.count(trimmedCount),
          })}
          disabled={isUploading}
          onPress={() => navigation.navigate('TraceTrim', { traceId: trace.id })}
        />
      )}
    </>
  );
};

export default LeftOutRows;
