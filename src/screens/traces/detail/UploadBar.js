import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import Banner from '../../../components/Banner.js';
import Button from '../../../components/Button.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import { sizes } from '../../../config/theme.js';
import { useServices, useToast } from '../../../context/ServicesContext.js';
import ExposedEndsNotice from '../ExposedEndsNotice.js';
import FooterNotes from '../FooterNotes.js';
import UploadProgress from '../UploadProgress.js';
import RemoteStatus from './RemoteStatus.js';

/** Pinned under the trace: Upload, then its progress, then Retry or what became of it. */
const UploadBar = ({ trace, protection, submitDetails }) => {
  const { t } = useTranslation();
  const { uploader } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const hasFailed = trace.uploadState === 'failed';

  const [handleUpload, isBusy] = useBusyAction(async () => {
    if (!(await submitDetails())) return;
    Keyboard.dismiss();
    const { lastError } = await uploader.upload(trace.id);
    const outcome = lastError
      ? t('traces.upload.failedBecause', { reason: lastError })
      : t('traces.upload.done', { count: 1 });
    if (navigation.isFocused()) AccessibilityInfo.announceForAccessibility(outcome);
    else toast.show(outcome);
  });

  if (trace.remoteId !== null) return <RemoteStatus trace={trace} />;
  if (trace.uploadState === 'uploading') {
    return (
      <View style={styles.progress}>
        <UploadProgress traceId={trace.id} />
      </View>
    );
  }
  return (
    <>
      {(hasFailed || protection.isNeeded) && (
        <FooterNotes>
          {hasFailed && <Banner tone="error" message={trace.lastError} />}
          {protection.isNeeded && <ExposedEndsNotice traces={[trace]} protection={protection} />}
        </FooterNotes>
      )}
      <Button
        icon={hasFailed ? 'refresh' : 'cloud-upload-outline'}
        label={hasFailed ? t('common.retry') : t('traces.upload.action')}
        isBusy={isBusy}
        disabled={protection.isProtecting}
        onPress={handleUpload}
      />
    </>
  );
};

const styles = StyleSheet.create({
  progress: { minHeight: sizes.button, justifyContent: 'center' },
});

export default UploadBar;
