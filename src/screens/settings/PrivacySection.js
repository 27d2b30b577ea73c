import { useNavigation } from '@react-navigation/native';
import { UPLOADABLE_VISIBILITIES } from '@treadline/contract/trace-details.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../components/Row.js';
import Sheet from '../../components/Sheet.js';
import StatusChip from '../../components/StatusChip.js';
import VisibilityPicker from '../../components/VisibilityPicker.js';
import { useAppStore } from '../../context/ServicesContext.js';
import Section from './Section.js';
import { useSetting } from './use-setting.js';

const PrivacySection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppStore('preferences', ({ zones }) => zones.length);
  const { value: visibility, onChange } = useSetting('defaultVisibility');
  const [isPicking, setIsPicking] = useState(false);
  const label = t('settings.privacy.defaultVisibility');

  const handlePick = async (picked) => {
    await onChange(picked);
    setIsPicking(false);
  };

  return (
    <Section title={t('settings.privacy.title')}>
      <Row
        isPlain
        icon="shield-outline"
        title={t('zones.title')}
        detail={count > 0 ? t('settings.privacy.zones', { count }) : t('settings.privacy.noZones')}
        onPress={() => navigation.navigate('Zones')}
      />
      <Row
        isPlain
        icon="eye-outline"
        title={label}
        detail={t(`common.visibility.names.${visibility}`)}
        onPress={() => setIsPicking(true)}
      >
        {!UPLOADABLE_VISIBILITIES.includes(visibility) && (
          <StatusChip tone="warning" label={t('common.visibility.retired')} />
        )}
      </Row>
      <Sheet visible={isPicking} title={label} onClose={() => setIsPicking(false)}>
        <VisibilityPicker
          label={label}
          isLabelHidden
          hint={t('settings.privacy.visibilityHint')}
          value={visibility}
          onChange={handlePick}
        />
      </Sheet>
    </Section>
  );
};

export default PrivacySection;
