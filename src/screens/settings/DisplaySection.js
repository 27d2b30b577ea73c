import { UNITS } from '@treadline/contract/settings.js';
import { useTranslation } from 'react-i18next';
import LanguagePill from '../../components/LanguagePill.js';
import Row from '../../components/Row.js';
import SegmentedChoice from '../../components/SegmentedChoice.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useSetting } from '../../components/use-setting.js';
import { useAppStore, useServices, useToast } from '../../context/ServicesContext.js';
import { THEMES } from '../../services/display.js';
import Section from './Section.js';

/** As `useSetting`, for a choice that stays on this phone. */
const usePhoneChoice = (name) => {
  const { display } = useServices();
  const toast = useToast();
  return {
    value: useAppStore('display', (choices) => choices[name]),
    onChange: (value) => display.choose(name, value).catch(toast.showError),
  };
};

const DisplaySection = () => {
  const { t } = useTranslation();
  const units = useSetting('units');
  const theme = usePhoneChoice('theme');
  const keepsScreenOn = usePhoneChoice('keepsScreenOn');
  return (
    <Section title={t('settings.display.title')}>
      <SegmentedChoice
        label={t('settings.display.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.display.themes.${value}`) }))}
        {...theme}
      />
      <SegmentedChoice
        label={t('settings.display.units')}
        options={UNITS.map((value) => ({ value, label: t(`settings.display.systems.${value}`) }))}
        {...units}
      />
      <SwitchRow
        icon="sunny-outline"
        label={t('settings.display.keepScreenOn')}
        hint={t('settings.display.keepScreenOnHint')}
        {...keepsScreenOn}
      />
      <Row
        isPlain
        icon="language-outline"
        title={t('common.language')}
        trailing={<LanguagePill />}
      />
    </Section>
  );
};

export default DisplaySection;
