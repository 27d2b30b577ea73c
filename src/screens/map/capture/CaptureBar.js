import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import ConfirmDialog from '../../../components/ConfirmDialog.js';
import MarkerIcon from '../../../components/markers/MarkerIcon.js';
import { outlastDoubleTap } from '../../../components/outlast-double-tap.js';
import Touchable from '../../../components/Touchable.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import { radii, textScales } from '../../../config/theme.js';
import { useServices } from '../../../context/ServicesContext.js';
import { themedStyles, useColors } from '../../../context/ThemeContext.js';
import { useOpenSettings } from '../use-open-settings.js';
import CameraSheet from './CameraSheet.js';
import VoiceSheet from './VoiceSheet.js';

const ICON_SIZE = 28;
const MEDIA = {
  photo: { device: 'camera', MediaSheet: CameraSheet },
  audio: { device: 'microphone', MediaSheet: VoiceSheet },
};

/** Finds where the user is at the tap, which can take a moment, and hands that to `onSpot`. */
const CaptureButton = ({ icon, label, onSpot }) => {
  const { spot } = useServices();
  const styles = useStyles();
  const { onAccent } = useColors();
  const [handlePress, isBusy] = useBusyAction(() => outlastDoubleTap(spot.here().then(onSpot)));
  return (
    <Touchable aria-label={label} aria-busy={isBusy} onPress={handlePress} style={styles.button}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={onAccent} style={styles.spinner} />
      ) : (
        <MarkerIcon name={icon} size={ICON_SIZE} color={onAccent} />
      )}
      <AppText
        variant="label"
        color={onAccent}
        numberOfLines={1}
        maxFontSizeMultiplier={textScales.bar}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

/** The four ways to note something. `onTool` is told what to show next: see `useCapture`. */
const CaptureBar = ({ traceId, onTool }) => {
  const { t } = useTranslation();
  const { markers, adapters } = useServices();
  const styles = useStyles();
  const openSettings = useOpenSettings();
  const [taking, setTaking] = useState(null);
  const [deniedDevice, setDeniedDevice] = useState(null);

  const dropMarker = async (spot) =>
    onTool({ traceId, name: 'presets', markerId: await markers.add(traceId, spot) });

  const take = (kind) => async (spot) => {
    const { device } = MEDIA[kind];
    if (await adapters[device].requestAccess()) setTaking({ ...MEDIA[kind], kind, spot });
    else setDeniedDevice(device);
  };

  const saveMedia = async (bytes) => {
    const markerId = await markers.add(traceId, taking.spot, { [taking.kind]: bytes });
    setTaking(null);
    onTool({ traceId, name: 'saved', markerId });
  };

  const handleOpenSettings = () => {
    setDeniedDevice(null);
    openSettings.onAction();
  };

  return (
    <View style={styles.bar}>
      <CaptureButton icon="audio" label={t('markers.capture.voice')} onSpot={take('audio')} />
      <CaptureButton icon="photo" label={t('markers.kinds.photo')} onSpot={take('photo')} />
      <CaptureButton
        icon="house"
        label={t('markers.capture.number')}
        onSpot={(spot) => onTool({ traceId, name: 'numbers', spot, atMs: adapters.clock.nowMs() })}
      />
      <CaptureButton icon="flag" label={t('markers.capture.marker')} onSpot={dropMarker} />
      {taking && <taking.MediaSheet save={saveMedia} onClose={() => setTaking(null)} />}
      {deniedDevice && (
        <ConfirmDialog
          visible
          title={t(`markers.denied.${deniedDevice}`)}
          message={t('markers.deniedMessage')}
          confirmLabel={openSettings.actionLabel}
          onConfirm={handleOpenSettings}
          onClose={() => setDeniedDevice(null)}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 6, padding: 8, paddingTop: 6 },
  button: {
    flex: 1,
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
  spinner: { height: ICON_SIZE },
}));

export default memo(CaptureBar);
