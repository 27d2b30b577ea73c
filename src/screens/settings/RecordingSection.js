import { useNavigation } from '@react-navigation/native';
import { RECORD_MODES, SETTING_LIMITS } from '@treadline/contract/settings.js';
import { useTranslation } from 'react-i18next';
import NumberField from '../../components/NumberField.js';
import Row from '../../components/Row.js';
import SegmentedChoice from '../../components/SegmentedChoice.js';
import { useSetting } from '../../components/use-setting.js';
import { useFormat } from '../../context/ServicesContext.js';
import AlertsOffRow from './AlertsOffRow.js';
import Section from './Section.js';

const NumberSetting = ({ name, unit }) => {
  const { t } = useTranslation();
  const setting = useSetting(name);
  return (
    <NumberField
      // A half-typed number is saved as what it was typed for, not read again as something else.
      key={`${name} ${unit.symbol ?? unit}`}
      label={t(`settings.recording.labels.${name}`)}
      hint={t(`settings.recording.hints.${name}`)}
      unit={unit}
      {...SETTING_LIMITS[name]}
      {...setting}
    />
  );
};

const RecordingSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lengthUnit } = useFormat();
  const recordMode = useSetting('recordMode');
  const modes = RECORD_MODES.map((value) => ({
    value,
    label: t(`settings.recording.modes.${value}`),
  }));
  return (
    <Section title={t('settings.recording.title')}>
      <SegmentedChoice label={t('settings.recording.method')} options={modes} {...recordMode} />
      {recordMode.value === 'distance' ? (
        <NumberSetting name="distanceM" unit={lengthUnit} />
      ) : (
        <NumberSetting name="intervalS" unit="s" />
      )}
      <NumberSetting name="maxAccuracyM" unit={lengthUnit} />
      <Row
        isPlain
        icon="grid-outline"
        title={t('markers.own.title')}
        detail={t('markers.own.summary')}
        onPress={() => navigation.navigate('OwnPresets')}
      />
      <AlertsOffRow />
    </Section>
  );
};

export default RecordingSection;
