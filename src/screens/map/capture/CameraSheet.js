import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Banner from '../../../components/Banner.js';
import Button from '../../../components/Button.js';
import Sheet from '../../../components/Sheet.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import { radii } from '../../../config/theme.js';
import { useServices } from '../../../context/ServicesContext.js';
import { themedStyles } from '../../../context/ThemeContext.js';
import { failingAs } from '../../../rules/app-error.js';

const PICTURE_SHARE_OF_WINDOW = 0.56;

const CameraSheet = ({ save, onClose }) => {
  const { t } = useTranslation();
  const { Viewfinder } = useServices().adapters.camera;
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const viewfinder = useRef(null);
  const [status, setStatus] = useState('starting');

  const takeJpeg = () => failingAs('markers.errors.cameraFailed', viewfinder.current.takeJpeg)();
  const [handleShutter, isSaving] = useBusyAction(() => takeJpeg().then(save));

  return (
    <Sheet
      visible
      title={t('markers.kinds.photo')}
      onClose={() => !isSaving && onClose()}
      footer={
        <Button
          icon="camera"
          label={t('markers.photo.take')}
          disabled={status !== 'ready'}
          isBusy={isSaving}
          onPress={handleShutter}
          style={styles.shutter}
        />
      }
    >
      {status === 'failed' ? (
        <Banner tone="error" message={t('markers.errors.cameraFailed')} />
      ) : (
        <Viewfinder
          ref={viewfinder}
          onReady={() => setStatus('ready')}
          onError={() => setStatus('failed')}
          style={[styles.picture, { height: height * PICTURE_SHARE_OF_WINDOW }]}
        />
      )}
    </Sheet>
  );
};

const useStyles = themedStyles((colors) => ({
  // iOS crops the photo to the shape of this view.
  picture: {
    aspectRatio: 3 / 4,
    maxWidth: '100%',
    alignSelf: 'center',
    borderRadius: radii.row,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  shutter: { minHeight: 64 },
}));

export default CameraSheet;
