import { MAP_STYLE_IDS } from '@treadline/contract/settings.js';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import cartoVector from '../../../assets/styles/cartoVector.png';
import openTopo from '../../../assets/styles/openTopo.png';
import osmRaster from '../../../assets/styles/osmRaster.png';
import protomaps from '../../../assets/styles/protomaps.png';
import topoRaster from '../../../assets/styles/topoRaster.png';
import topoVector from '../../../assets/styles/topoVector.png';
import transport from '../../../assets/styles/transport.png';
import RadioList from '../../components/RadioList.js';
import Sheet from '../../components/Sheet.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useSetting } from '../../components/use-setting.js';
import { radii } from '../../config/theme.js';
import { useMapKit } from '../../context/MapContext.js';
import { useAppStore, useServices } from '../../context/ServicesContext.js';

const THUMBNAILS = {
  cartoVector,
  topoVector,
  topoRaster,
  osmRaster,
  openTopo,
  protomaps,
  transport,
};

const StylePicker = ({ visible, onClose }) => {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const { mapStyles } = useMapKit();
  const current = useAppStore('preferences', ({ settings }) => settings.mapStyle);
  const showOwnTraces = useSetting('showOwnTraces');

  const [handleChange] = useBusyAction(async (mapStyle) => {
    await preferences.changeSettings({ mapStyle });
    onClose();
  });

  const options = MAP_STYLE_IDS.map((id) => ({
    value: id,
    label: t(`map.styles.names.${id}`),
    detail: mapStyles[id].style ? t(`map.styles.details.${id}`) : t('map.styles.missingKey'),
    disabled: !mapStyles[id].style,
    leading: <Image aria-hidden source={THUMBNAILS[id]} style={styles.thumbnail} />,
  }));

  return (
    <Sheet visible={visible} title={t('map.styles.title')} onClose={onClose}>
      <SwitchRow
        label={t('map.ownTraces.label')}
        hint={t('map.ownTraces.hint')}
        {...showOwnTraces}
      />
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

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 56, margin: -4, marginRight: 0, borderRadius: radii.chip },
});

export default StylePicker;
