import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import ImportDialog from './ImportDialog.js';
import { useImportJob } from './use-import-job.js';

/** Imports the files that the user opens with Treadline, over whichever screen is showing. */
const OpenedFiles = () => {
  const { importer } = useServices();
  const navigation = useNavigation();
  const job = useImportJob(importer.importOpened);
  const start = useEffectEvent(job.start);
  const isFree = job.status !== 'running';

  // A file that comes during an import waits for its end.
  useEffect(() => (isFree ? importer.watchOpened(() => start()) : undefined), [importer, isFree]);

  const handleShowTraces = () => {
    job.close();
    navigation.navigate('Traces', undefined, { pop: true });
  };

  return <ImportDialog job={job} onShowTraces={handleShowTraces} />;
};

export default OpenedFiles;
