import { useTranslation } from 'react-i18next';
import { useOpenUrl } from '../../../components/use-open-url.js';
import { useServices } from '../../../context/ServicesContext.js';
import { describeError } from '../../../rules/app-error.js';
import { isUnanswered, uploadStatusOf } from '../../../rules/receipts.js';
import { useUploadError } from '../use-upload-error.js';

const REMOTE_TONES = { processing: 'waiting', gone: 'warning' };

const onlineCopyNotice = (t, trace, openCopy) => {
  const id = trace.remoteId;
  if (uploadStatusOf(trace) === 'earlierVersion') {
    return {
      tone: 'warning',
      title: t('upload.earlierVersion.title', { id }),
      message: t('upload.earlierVersion.message'),
      actionLabel: t('upload.earlierVersion.remove'),
      onAction: openCopy,
    };
  }
  const status = trace.remoteStatus ?? 'processing';
  return (
    status !== 'published' && {
      tone: REMOTE_TONES[status],
      title: t(`traces.remote.titles.${status}`, { id }),
      message: t(`traces.remote.messages.${status}`),
    }
  );
};

const holdNotice = (t, { reason, remoteId, fileName }) => ({
  icon: reason === 'alreadyOnline' ? 'cloud-done-outline' : 'lock-closed-outline',
  message: t(`library.hold.why.${reason}`, { id: remoteId, fileName }),
});

const failureNotice = (t, trace, message) =>
  isUnanswered(trace)
    ? { tone: 'warning', title: t('upload.unanswered'), message }
    : { tone: 'error', message };

/** For a NoticeStack: what became of the upload or stands in its way, and any failure of `reads`. */
export const useTraceNotices = (trace, { hidden, reads }) => {
  const { t } = useTranslation();
  const { onlineTraces } = useServices();
  const openUrl = useOpenUrl();
  const describeFailure = useUploadError();
  const failedRead = reads.find(({ error }) => error);

  const uploadNotice = () => {
    if (trace.remoteId !== null) {
      return onlineCopyNotice(t, trace, () => openUrl(onlineTraces.pageUrl(trace)));
    }
    if (trace.uploadHold !== null) return holdNotice(t, trace.uploadHold);
    return trace.uploadState === 'failed' && failureNotice(t, trace, describeFailure(trace));
  };

  return [
    uploadNotice(),
    hidden.isAll && { ...hidden.byZones, tone: 'warning' },
    failedRead && {
      tone: 'error',
      message: describeError(t, failedRead.error),
      actionLabel: t('traces.detail.reload'),
      onAction: failedRead.reload,
    },
  ];
};
