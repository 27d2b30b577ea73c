import { UNITS } from '@treadline/contract/settings.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import LanguagePill from '../../components/LanguagePill.js';
import Row from '../../components/Row.js';
import SegmentedChoice from '../../components/SegmentedChoice.js';
import StylePicker from '../../components/StylePicker.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useSetting } from '../../components/use-setting.js';
import { useAppStore } from '../../context/ServicesContext.js';
import Section from './Section.js';

const DisplaySection = () => {
  const { t } = useTranslation();
  const units = useSetting('units');
  const mapStyle = useSetting('mapStyle').value;
  const showNearby = useSetting('showNearby');
  const language = useAppStore('language', (state) => state.language);
  const [isPickingStyle, setIsPickingStyle] = useState(false);
  return (
    <Section title={t('settings.display.title')}>
      <SegmentedChoice
        label={t('settings.display.units')}
        options={UNITS.map((value) => ({ value, label: t(`settings.display.systems.${value}`) }))}
        {...units}
      />
      <Row
        isPlain
        icon="language-outline"
        title={t('common.language')}
        detail={t(`common.languages.${language}`)}
        trailing={<LanguagePill />}
      />
      <Row
        isPlain
        icon="layers-outline"
        title={t('map.styles.title')}
        detail={t(`map.styles.names.${mapStyle}`)}
        onPress={() => setIsPickingStyle(true)}
      />
      <SwitchRow
        icon="people-outline"
        label={t('map.tools.nearby')}
        hint={t('settings.display.nearbyHint')}
        {...showNearby}
      />
      <StylePicker visible={isPickingStyle} onClose={() => setIsPickingStyle(false)} />
    </Section>
  );
};

export default DisplaySection;
