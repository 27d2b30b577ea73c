import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/Row.js';
import { useFormat } from '../../../context/ServicesContext.js';
import { describeFindings, formatStretch, useFindings } from './use-findings.js';

/** Starts a trace's first check against the map, and afterwards leads to what it found. */
const MapCheckRow = ({ traceId, cut }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const findings = useFindings(cut);

  const describeExtent = ({ checkedAtMs, unchecked }) =>
    unchecked
      ? t('mapCheck.uncheckedLength', { length: formatStretch(format, unchecked.lengthM) })
      : t('mapCheck.checkedAt', { date: format.date(checkedAtMs) });

  return (
    <Row
      icon="git-compare-outline"
      title={findings ? describeFindings(t, format, findings) : t('mapCheck.check')}
      detail={findings ? describeExtent(findings) : t('mapCheck.intro')}
      onPress={() => navigation.navigate('MapCheck', { traceId, startsAtOnce: !findings })}
    />
  );
};

export default MapCheckRow;
