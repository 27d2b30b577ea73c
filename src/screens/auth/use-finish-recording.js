import { useTranslation } from 'react-i18next';
import { useServices, useToast } from '../../context/ServicesContext.js';

/** Stops the recording where Trace Detail cannot follow, and says what became of the trace. */
export const useFinishRecording = () => {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const toast = useToast();
  return async () => {
    const { trace, isDiscarded } = await recorder.stop();
    if (isDiscarded) toast.show(t('map.stop.discarded'));
    if (trace) toast.show(t('auth.recording.saved'));
  };
};
