import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { iconSizes, radii } from '../../config/theme.js';
import { useAppStore } from '../../context/ServicesContext.js';
import { themedStyles, useColors } from '../../context/ThemeContext.js';
import Dashboard from './Dashboard.js';
import DockButton from '../../components/DockButton.js';
import StopDialog from './StopDialog.js';
import { useRecorderSwitch } from './use-recorder-switch.js';

/** The trace under way: its state, its figures, and Pause and Stop. */
const RecordingPanel = ({ onSaved }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { status, trace } = useAppStore('recorder');
  const [isStopping, setIsStopping] = useState(false);
  const isPaused = status === 'paused';
  const { isBusy, disclosure, ...switchProps } = useRecorderSwitch(isPaused ? 'resume' : 'pause');

  if (!trace) return null;
  return (
    <View style={styles.panel}>
      <Dashboard trace={trace} />
      <View style={styles.controls}>
        <DockButton
          icon="stop"
          iconSize={iconSizes.row}
          iconColor={colors.stop}
          label={t('map.controls.stop')}
          disabled={isBusy}
          onPress={() => setIsStopping(true)}
          style={styles.control}
        />
        <DockButton
          icon={isPaused ? 'play' : 'pause'}
          iconSize={iconSizes.row}
          color={isPaused ? colors.onPaused : colors.accent}
          aria-busy={isBusy}
          style={[styles.control, isPaused && styles.resume]}
          {...switchProps}
        />
      </View>
      {disclosure}
      <StopDialog visible={isStopping} onSaved={onSaved} onClose={() => setIsStopping(false)} />
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  panel: { flexShrink: 1, flexDirection: 'row', gap: 6, paddingHorizontal: 8, paddingTop: 6 },
  controls: { justifyContent: 'flex-end', gap: 6 },
  control: {
    minWidth: 66,
    minHeight: 46,
    gap: 0,
    paddingVertical: 0,
    paddingHorizontal: 3,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.screen,
  },
  resume: { backgroundColor: colors.paused },
}));

export default RecordingPanel;
