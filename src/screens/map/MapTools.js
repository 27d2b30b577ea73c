import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton.js';
import { useSetting } from '../../components/use-setting.js';
import StylePicker from './StylePicker.js';

const MapTools = () => {
  const { t } = useTranslation();
  const showNearby = useSetting('showNearby');
  const [isPickingStyle, setIsPickingStyle] = useState(false);
  return (
    <>
      <IconButton
        variant="floating"
        icon="layers-outline"
        label={t('map.styles.title')}
        onPress={() => setIsPickingStyle(true)}
      />
      <IconButton
        variant="floating"
        icon={showNearby.value ? 'people' : 'people-outline'}
        label={t('map.tools.nearby')}
        isOn={showNearby.value}
        onPress={() => showNearby.onChange(!showNearby.value)}
      />
      <StylePicker visible={isPickingStyle} onClose={() => setIsPickingStyle(false)} />
    </>
  );
};

export default memo(MapTools);
