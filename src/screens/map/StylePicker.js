import { MAP_STYLE_IDS } from '@treadline/contract/settings.js';
import { useTranslation } from 'react-i18next';
import RadioList from '../../components/RadioList.js';
import Sheet from '../../components/Sheet.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useMapKit } from '../../context/MapContext.js';
import { useAppStore, useServices } from '../../context/ServicesContext.js';

const StylePicker = ({ visible, onClose }) => {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const { mapStyles } = useMapKit();
  const current = useAppStore('preferences', ({ settings }) => settings.mapStyle);

  const [handleChange] = useBusyAction(async (mapStyle) => {
    await preferences.changeSettings({ mapStyle });
    onClose();
  });

  const options = MAP_STYLE_IDS.map((id) => ({
    value: id,
    label: t(`map.styles.names.${id}`),
    detail: mapStyles[id].style ? t(`map.styles.details.${id}`) : t('map.styles.missingKey'),
    disabled: !mapStyles[id].style,
  }));

  return (
    <Sheet visible={visible} title={t('map.styles.title')} onClose={onClose}>
      <RadioList
        label={t('map.styles.title')}
        isLabelHidden
        options={options}
        value={current}
        onChange={handleChange}
      />
    </Sheet>
  );
};

export default StylePicker;
