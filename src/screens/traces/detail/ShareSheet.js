import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.js';
import Banner from '../../../components/Banner.js';
import ProgressBar from '../../../components/ProgressBar.js';
import Row from '../../../components/Row.js';
import Sheet from '../../../components/Sheet.js';
import { useRead } from '../../../components/use-read.js';
import { useAppStore, useServices } from '../../../context/ServicesContext.js';
import { useColors } from '../../../context/ThemeContext.js';
import { describeError } from '../../../rules/app-error.js';
import { TOPICS } from '../../../rules/topics.js';
import { useFileJob } from '../../files/use-file-job.js';

/** What the published file lacks. */
const useLeftOut = (trace) => {
  const { sync, publishing } = useServices();
  const { zones, publishingSecret } = useAppStore('preferences');
  // Sharing syncs first, so the counts must allow for another phone's zones too.
  useEffect(() => void sync.syncInBackground(), [sync]);
  const cut = [trace.trackKey, trace.trim, zones, publishingSecret];
  return useRead([...TOPICS.markers(trace.id), 'leftOut', cut], async () => {
    const { pointCount, leftOutMarkerCount } = await publishing.planShare(trace);
    return { pointCount: trace.storedPointCount - pointCount, markerCount: leftOutMarkerCount };
  });
};

const describeLeftOut = (t, { pointCount, markerCount }) =>
  pointCount + markerCount === 0
    ? t('share.leavesOutNothing')
    : t('share.leavesOut', {
        points: t('share.points', { count: pointCount }),
        markers: t('share.markers', { count: markerCount }),
      });

/** Offers the two files that a trace can be shared as. Closing it gives up one being written. */
const ShareSheet = ({ trace, onClose }) => {
  const { t } = useTranslation();
  const { exporter, editorExport } = useServices();
  const colors = useColors();
  const leftOut = useLeftOut(trace);
  const published = useFileJob((pacing) => exporter.share(trace, pacing).then(onClose));
  const forEditor = useFileJob((pacing) => editorExport.share(trace, pacing).then(onClose));
  const running = [published, forEditor].find(({ status }) => status === 'running');
  const error = forEditor.error ?? published.error ?? leftOut.error;

  return (
    <Sheet
      visible
      title={t('traces.detail.share')}
      footer={
        running ? (
          <ProgressBar label={t('upload.steps.preparing')} fraction={running.fraction} />
        ) : (
          error && <Banner tone="error" message={describeError(t, error)} />
        )
      }
      onClose={onClose}
    >
      <Row
        icon="earth-outline"
        title={t('share.published.title')}
        detail={t('share.published.contents')}
        disabled={Boolean(running)}
        onPress={published.start}
      >
        {!leftOut.error && (
          <AppText variant="label">
            {leftOut.data ? describeLeftOut(t, leftOut.data) : t('common.loading')}
          </AppText>
        )}
      </Row>
      <Row
        icon="desktop-outline"
        title={t('share.editor.title')}
        detail={t('share.editor.contents')}
        disabled={Boolean(running)}
        onPress={forEditor.start}
      >
        <AppText variant="label">{t('share.leavesOutNothing')}</AppText>
        <AppText variant="label" color={colors.warning}>
          {t('share.editor.warning')}
        </AppText>
      </Row>
    </Sheet>
  );
};

export default ShareSheet;
