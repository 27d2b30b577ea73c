import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import { outlastDoubleTap } from '../../components/outlast-double-tap.js';
import ProgressBar from '../../components/ProgressBar.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useDescribeCovered } from '../../components/use-describe-covered.js';
import { useFormat, useServices, useToast } from '../../context/ServicesContext.js';
import UploadedTraces from './UploadedTraces.js';

/** Asks whether to erase what `survey` found under `zone`, and does it. */
const EraseDialog = ({ zone, survey, onAnswered }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { zoneCleanup } = useServices();
  const [fraction, setFraction] = useState(0);
  const describeCovered = useDescribeCovered();
  const count = survey.traces.length;

  const [handleErase, isErasing] = useBusyAction(async () => {
    setFraction(0);
    // The next zone's question takes the place of this one.
    await outlastDoubleTap(zoneCleanup.erase(zone, { onProgress: setFraction }));
    toast.show(t('zones.erase.done', { name: zone.name }));
    onAnswered(true);
  });

  return (
    <ConfirmDialog
      visible
      title={t('zones.erase.title')}
      message={t('zones.erase.found', {
        count,
        number: format.count(count),
        name: zone.name,
        things: describeCovered(survey),
      })}
      cancelLabel={t('zones.erase.keep')}
      confirmLabel={t('zones.erase.confirm')}
      isDestructive
      isBusy={isErasing}
      onConfirm={handleErase}
      onClose={() => onAnswered(false)}
    >
      {isErasing ? (
        <ProgressBar label={t('zones.erase.progress')} fraction={fraction} />
      ) : (
        <AppText variant="secondary">{t('zones.erase.consequence')}</AppText>
      )}
      <UploadedTraces traces={survey.uploadedTraces} />
    </ConfirmDialog>
  );
};

export default EraseDialog;
