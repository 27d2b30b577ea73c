import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton.js';
import { useServices } from '../../context/ServicesContext.js';
import ImportDialog from './ImportDialog.js';
import { useImportJob } from './use-import-job.js';

const ImportButton = () => {
  const { t } = useTranslation();
  const job = useImportJob(useServices().importer.pickAndImport);
  return (
    <>
      <IconButton
        icon="download-outline"
        label={t('files.importGpx')}
        isBusy={job.status === 'running'}
        onPress={job.start}
      />
      <ImportDialog job={job} />
    </>
  );
};

export default ImportButton;
