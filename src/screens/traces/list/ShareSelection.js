import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton.js';
import { useServices, useToast } from '../../../context/ServicesContext.js';
import { useFileJob } from '../../files/use-file-job.js';

/** It shows no dialog meanwhile, since iOS opens no share sheet over one that is closing. */
const ShareSelection = ({ traces }) => {
  const { t } = useTranslation();
  const { exporter } = useServices();
  const toast = useToast();

  const share = async (pacing) => {
    if (traces.length === 1) return exporter.share(traces[0], pacing);
    const { hiddenCount } = await exporter.shareSeveral(traces, pacing);
    return hiddenCount > 0 && toast.show(t('library.share.hidden', { count: hiddenCount }));
  };
  const job = useFileJob((pacing) => share(pacing).catch(toast.showError));

  return (
    <IconButton
      icon="share-outline"
      label={t('traces.detail.share')}
      isBusy={job.status === 'running'}
      onPress={job.start}
    />
  );
};

export default ShareSelection;
