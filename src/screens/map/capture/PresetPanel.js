import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import IconButton from '../../../components/IconButton.js';
import TileGrid from '../../../components/markers/TileGrid.js';
import { usePresetPicker } from '../../../components/markers/use-preset-picker.js';
import { useServices } from '../../../context/ServicesContext.js';
import { presetName } from '../../../rules/survey/describe-marker.js';
import CapturePanel from './CapturePanel.js';
import { useTimeoutUnlessTouched } from './use-timeout-unless-touched.js';

/** Offers presets for a marker that is already saved. */
const PresetPanel = ({ traceId, marker, choices: firstChoices, onEdit, onDone, onClose }) => {
  const { t } = useTranslation();
  const { markers } = useServices();
  const offerProps = useTimeoutUnlessTouched(onClose);
  const [choices] = useState(firstChoices);
  const { asking, tiles } = usePresetPicker({
    choices,
    save: (choice) => markers.update(traceId, marker.id, choice),
    onDone,
  });

  return (
    <CapturePanel
      label={t('markers.choosePreset')}
      message={asking ? presetName(t, asking) : t('markers.saved.plain')}
      actions={
        <>
          <IconButton icon="search" label={t('markers.search')} onPress={() => onEdit('search')} />
          <IconButton
            icon="create-outline"
            label={t('markers.note')}
            onPress={() => onEdit('note')}
          />
        </>
      }
      onClose={onClose}
      {...offerProps}
    >
      <ScrollView
        key={asking?.preset}
        persistentScrollbar
        style={styles.scroll}
        contentContainerStyle={styles.tiles}
      >
        <TileGrid tiles={tiles} />
      </ScrollView>
    </CapturePanel>
  );
};

const styles = StyleSheet.create({
  // Two and a half rows, so that it shows that there are more.
  scroll: { maxHeight: 186 },
  tiles: { paddingHorizontal: 8, paddingBottom: 8 },
});

export default PresetPanel;
