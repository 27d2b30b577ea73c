import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../../../components/IconButton.js';
import PlayButton from '../../../components/markers/PlayButton.js';
import { radii, shadows } from '../../../config/theme.js';
import { attachedKinds } from '../../../rules/survey/attachments.js';
import { presetName } from '../../../rules/survey/describe-marker.js';
import CapturePanel from './CapturePanel.js';
import { useTimeoutUnlessTouched } from './use-timeout-unless-touched.js';

/** Says what was saved, for as long as it is stored, and offers to play or edit it. */
const SavedBar = ({ marker, onEdit, onClose }) => {
  const { t } = useTranslation();
  const offerProps = useTimeoutUnlessTouched(onClose);
  const preset = presetName(t, marker);
  const [kind = 'plain'] = attachedKinds(marker);
  return (
    <CapturePanel
      label={t(`markers.kinds.${kind}`)}
      message={preset ? t('markers.savedAs', { preset }) : t(`markers.saved.${kind}`)}
      actions={
        <>
          {marker.audio && <PlayButton isCompact name={marker.audio} />}
          <IconButton icon="create-outline" label={t('markers.edit')} onPress={onEdit} />
        </>
      }
      onClose={onClose}
      style={styles.bar}
      {...offerProps}
    />
  );
};

const styles = StyleSheet.create({
  bar: { ...shadows.floating, borderRadius: radii.card },
});

export default SavedBar;
