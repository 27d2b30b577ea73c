import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import Button from '../../../components/Button.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import { sizes } from '../../../config/theme.js';
import { useServices, useToast } from '../../../context/ServicesContext.js';
import { hasUnseenWords } from '../../../rules/import/details.js';
import { uploadStatusOf } from '../../../rules/receipts.js';
import DescribeSheet from '../DescribeSheet.js';
import { usePlaceQuestion } from '../ends/use-place-question.js';
import UploadProgress from '../UploadProgress.js';
import { useUploadError } from '../use-upload-error.js';
import AllowUploadButton from './AllowUploadButton.js';
import PublishedLink from './PublishedLink.js';

/** Pinned under the trace: Upload, then its progress, then Retry or a link to it. */
const UploadBar = ({ trace, submitDetails }) => {
  const { t } = useTranslation();
  const { traces, uploader } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const describeFailure = useUploadError();
  const { askAboutPlaces, placeDialog } = usePlaceQuestion();
  const [unseen, setUnseen] = useState(null);
  const hasFailed = trace.uploadState === 'failed';

  const describeOutcome = (settled) => {
    const status = uploadStatusOf(settled);
    if (status === 'uploaded') return t('traces.upload.done', { count: 1 });
    if (status !== 'failed') return t(`traces.status.${status}`);
    return t('traces.upload.failedBecause', { reason: describeFailure(settled) });
  };

  const [handleUpload, isBusy] = useBusyAction(async () => {
    setUnseen(null);
    if (!(await submitDetails())) return;
    Keyboard.dismiss();
    const saved = await traces.get(trace.id);
    if (hasUnseenWords(saved)) return setUnseen([saved]);
    if (!(await askAboutPlaces([trace.id]))) return;
    const outcome = describeOutcome(await uploader.upload(trace.id));
    if (navigation.isFocused()) AccessibilityInfo.announceForAccessibility(outcome);
    else toast.show(outcome);
  });

  if (trace.remoteId !== null) return <PublishedLink trace={trace} />;
  if (trace.uploadState === 'uploading') {
    return (
      <View style={styles.progress}>
        <UploadProgress traceId={trace.id} />
      </View>
    );
  }
  if (trace.uploadHold !== null) return <AllowUploadButton trace={trace} />;
  return (
    <>
      <Button
        icon={hasFailed ? 'refresh' : 'cloud-upload-outline'}
        label={hasFailed ? t('common.retry') : t('traces.upload.action')}
        isBusy={isBusy}
        onPress={handleUpload}
      />
      {unseen && (
        <DescribeSheet traces={unseen} onDescribed={handleUpload} onClose={() => setUnseen(null)} />
      )}
      {placeDialog}
    </>
  );
};

const styles = StyleSheet.create({
  progress: { minHeight: sizes.button, justifyContent: 'center' },
});

export default UploadBar;
