import { useTranslation } from 'react-i18next';
import { useServices, useToast } from '../context/ServicesContext.js';

/** Stops the recording. A saved trace goes to `onSaved` or, without that, is told of in a toast. */
export const useFinishRecording = (onSaved) => {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const toast = useToast();
  const handleSaved = onSaved ?? (() => toast.show(t('auth.recording.saved')));
  return async (options) => {
    const { trace, isDiscarded } = await recorder.stop(options);
    if (isDiscarded) toast.show(t('map.stop.discarded'));
    if (trace) handleSaved(trace);
  };
};
