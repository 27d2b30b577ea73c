import { useTranslation } from 'react-i18next';
import { useFormat, useServices } from '../../context/ServicesContext.js';
import { describeUploadError } from '../../rules/upload-error.js';

/** Gives a function that words the reason why a trace's upload failed. */
export const useUploadError = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useServices().adapters;
  return (trace) => describeUploadError(trace, { t, format, nowMs: clock.nowMs() });
};
