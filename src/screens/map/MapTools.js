import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useAppStore, useServices } from '../../context/ServicesContext.js';
import StylePicker from './StylePicker.js';

const MapTools = () => {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const showNearby = useAppStore('preferences', ({ settings }) => settings.showNearby);
  const [isPickingStyle, setIsPickingStyle] = useState(false);
  const [handleToggleNearby] = useBusyAction(() =>
    preferences.changeSettings({ showNearby: !showNearby }),
  );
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
        icon={showNearby ? 'people' : 'people-outline'}
        label={t('map.tools.nearby')}
        isOn={showNearby}
        onPress={handleToggleNearby}
      />
      <StylePicker visible={isPickingStyle} onClose={() => setIsPickingStyle(false)} />
    </>
  );
};

export default memo(MapTools);
