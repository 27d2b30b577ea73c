import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../components/Row.js';
import StatusChip from '../../components/StatusChip.js';
import { useSetting } from '../../components/use-setting.js';
import VisibilitySheet, { isRetired } from '../../components/VisibilitySheet.js';
import { useAppStore } from '../../context/ServicesContext.js';
import DefaultWordsRow from './DefaultWordsRow.js';
import Section from './Section.js';

const PrivacySection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppStore('preferences', ({ zones }) => zones.length);
  const haveZonesArrived = useAppStore('preferences', (state) => state.haveZonesArrived);
  const { value: visibility, onChange } = useSetting('defaultVisibility');
  const [isPicking, setIsPicking] = useState(false);
  const label = t('settings.privacy.defaultVisibility');
  const noZones = haveZonesArrived ? t('settings.privacy.noZones') : t('sync.notArrived.short');

  return (
    <Section title={t('settings.privacy.title')}>
      <Row
        isPlain
        icon="shield-outline"
        title={t('zones.title')}
        detail={count > 0 ? t('settings.privacy.zones', { count }) : noZones}
        onPress={() => navigation.navigate('Zones')}
      />
      <Row
        isPlain
        icon="eye-outline"
        title={label}
        detail={t(`common.visibility.names.${visibility}`)}
        onPress={() => setIsPicking(true)}
      >
        {isRetired(visibility) && (
          <StatusChip tone="warning" label={t('common.visibility.retired')} />
        )}
      </Row>
      <DefaultWordsRow />
      <VisibilitySheet
        visible={isPicking}
        title={label}
        hint={t('settings.privacy.visibilityHint')}
        value={visibility}
        onChange={onChange}
        onClose={() => setIsPicking(false)}
      />
    </Section>
  );
};

export default PrivacySection;
