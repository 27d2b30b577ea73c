import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ServicesContext.js';
import { useFileJob } from './use-file-job.js';

/** A job for `ImportDialog`. If its screen closes first, a toast says how far it got. */
export const useImportJob = (work) => {
  const { t } = useTranslation();
  const toast = useToast();
  return useFileJob(work, {
    onLeft: (result) => toast.show(t('files.result.left', { number: result?.traces.length ?? 0 })),
  });
};
