import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import { outlastDoubleTap } from '../../components/outlast-double-tap.js';
import ProgressBar from '../../components/ProgressBar.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { space } from '../../config/theme.js';
import { useFormat, useServices, useToast } from '../../context/ServicesContext.js';

const MAX_NAMED_TRACES = 100;

const UploadedTraces = ({ traces }) => {
  const { t } = useTranslation();
  const online = traces.filter((trace) => trace.remoteStatus !== 'gone');
  if (online.length === 0) return null;

  // OpenStreetMap lists a trace by its description, and the app by its name.
  const lines = online
    .slice(0, MAX_NAMED_TRACES)
    .map(({ name, description }) => `• ${name}${description ? ` (${description})` : ''}`);
  const count = online.length - lines.length;
  if (count > 0) lines.push(t('zones.erase.more', { count }));
  return (
    <Banner
      tone="warning"
      title={t('zones.erase.uploaded', { count: online.length })}
      message={lines.join('\n')}
    >
      <AppText variant="secondary" style={styles.advice}>
        {t('zones.erase.removeOnline')}
      </AppText>
    </Banner>
  );
};

/** Asks whether to erase what `survey` found under `zone`, and does it. */
const EraseDialog = ({ zone, survey, onAnswered }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { zoneCleanup } = useServices();
  const [fraction, setFraction] = useState(0);
  const counted = (count) => ({ count, number: format.count(count) });

  const [handleErase, isErasing] = useBusyAction(async () => {
    setFraction(0);
    // The next zone's question takes the place of this one.
    await outlastDoubleTap(zoneCleanup.erase(zone, { onProgress: setFraction }));
    toast.show(t('zones.erase.done', { name: zone.name }));
    onAnswered(true);
  });

  const points = survey.pointCount > 0 && t('zones.erase.points', counted(survey.pointCount));
  const markers = survey.markerCount > 0 && t('zones.erase.markers', counted(survey.markerCount));
  const things = points && markers ? t('zones.erase.both', { points, markers }) : points || markers;

  return (
    <ConfirmDialog
      visible
      title={t('zones.erase.title')}
      message={t('zones.erase.found', {
        ...counted(survey.traces.length),
        name: zone.name,
        things,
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

const styles = StyleSheet.create({
  advice: { marginTop: space.xs },
});

export default EraseDialog;
