import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button.js';
import Dialog from '../../components/Dialog.js';
import { outlastDoubleTap } from '../../components/outlast-double-tap.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { radii, space, textScales } from '../../config/theme.js';
import { useAppStore, useServices, useToast } from '../../context/ServicesContext.js';
import { themedStyles, useColors } from '../../context/ThemeContext.js';
import DockButton from './DockButton.js';
import StopDialog from './StopDialog.js';
import { unlessDenied } from './unless-denied.js';

const BATTERY_NOTE = 'batteryNote';

const PAUSE = { action: 'pause', icon: 'pause' };
const MAIN_BUTTONS = {
  idle: { action: 'record', icon: 'radio-button-on', iconColor: 'record' },
  recording: PAUSE,
  autoPaused: PAUSE,
  paused: { action: 'resume', icon: 'play' },
};

const RecordControls = ({ onStarted, onMarkerDropped }) => {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder, preferences } = useServices();
  const toast = useToast();
  const status = useAppStore('recorder', (state) => state.status);
  const isDenied = useAppStore('position', ({ access }) => access.permission === 'denied');
  const [dialog, setDialog] = useState(null);
  const { action, icon, iconColor } = MAIN_BUTTONS[status];
  const closeDialog = () => setDialog(null);

  const startTrace = async () => {
    await outlastDoubleTap(recorder.record().then(onStarted));
    if (await preferences.hasSeen(BATTERY_NOTE)) return;
    setDialog('battery');
    await preferences.markSeen(BATTERY_NOTE);
  };

  const [handleMain, isSwitching] = useBusyAction(
    unlessDenied(action === 'record' ? startTrace : () => outlastDoubleTap(recorder[action]())),
  );

  const dropMarker = async () => {
    onMarkerDropped(await recorder.dropMarker());
    toast.show(t('markers.saved'));
  };
  const [handleMarker, isDropping] = useBusyAction(() => outlastDoubleTap(dropMarker()));

  return (
    <View style={styles.controls}>
      {status !== 'idle' && (
        <DockButton
          icon="flag"
          label={t('markers.drop')}
          aria-busy={isDropping}
          disabled={status === 'paused' || isSwitching}
          onPress={handleMarker}
          style={[styles.side, styles.marker]}
        />
      )}
      <Button
        label={t(`map.controls.${action}`)}
        icon={icon}
        iconColor={colors[iconColor]}
        disabled={isDenied && action !== 'pause'}
        isBusy={isSwitching}
        maxTextScale={textScales.bar}
        onPress={handleMain}
        style={styles.main}
      />
      {status !== 'idle' && (
        <DockButton
          icon="stop"
          label={t('map.controls.stop')}
          color={colors.onAccent}
          disabled={isSwitching}
          onPress={() => setDialog('stop')}
          style={[styles.side, styles.stop]}
        />
      )}
      <Dialog
        visible={dialog === 'battery'}
        icon="battery-half-outline"
        title={t('map.battery.title')}
        message={t('map.battery.message')}
        onClose={closeDialog}
        footer={<Button label={t('map.battery.confirm')} onPress={closeDialog} />}
      />
      <StopDialog
        visible={dialog === 'stop'}
        onSaved={({ id }) => navigation.navigate('TraceDetail', { traceId: id })}
        onClose={closeDialog}
      />
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  controls: { flexDirection: 'row', gap: space.sm, padding: space.sm },
  main: { flex: 1, minHeight: 56, paddingHorizontal: space.xs },
  side: { minWidth: 68, borderRadius: radii.card },
  marker: { borderWidth: 1, borderColor: colors.controlBorder, backgroundColor: colors.screen },
  stop: { backgroundColor: colors.stop },
}));

export default RecordControls;
