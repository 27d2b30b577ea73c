import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Screen from '../../components/Screen.js';
import { useRead } from '../../components/use-read.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useDiscardQuestion } from '../../components/use-discard-question.js';
import { column, space } from '../../config/theme.js';
import { useFormat, useServices } from '../../context/ServicesContext.js';
import { themedStyles } from '../../context/ThemeContext.js';
import { mayBeOnline } from '../../rules/receipts.js';
import { keptRange, rangeLength, wholeRange } from '../../rules/track/ranges.js';
import { withEndAt, withStartAt } from '../../rules/track/trim.js';
import ElevationChart from './ElevationChart.js';
import HeadlineFigures from './HeadlineFigures.js';
import TraceGate from './TraceGate.js';
import TraceMap from './TraceMap.js';
import EndSlider from './trim/EndSlider.js';
import { useCut } from './use-cut.js';

const CHART_HEIGHT = 56;
/** On a shorter window the map and the sliders need all the room. */
const MIN_HEIGHT_FOR_CHART = 720;

const TraceTrim = ({ trace }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { review, traces } = useServices();
  const format = useFormat();
  const { height, fontScale } = useWindowDimensions();
  const [range, setRange] = useState(keptRange(trace));

  const whole = wholeRange(trace);
  const lastSeq = whole.toSeq;
  const preview = { ...trace, trim: range };
  const { data: cut } = useCut(preview);
  const untrimmed = useRead(['figures', trace.trackKey, whole], () =>
    review.readFigures(trace, whole),
  );

  const { discardDialog, leave } = useDiscardQuestion(!shallow(range, keptRange(trace)), {
    message: t('traces.trim.unsaved'),
  });
  const [handleSave, isSaving] = useBusyAction(async () => {
    await traces.setTrim(trace.id, [range]);
    leave();
  });

  return (
    <Screen
      title={t('traces.trim.title')}
      scrolls={false}
      contentStyle={styles.content}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('traces.trim.reset')}
            disabled={rangeLength(range) === trace.storedPointCount}
            onPress={() => setRange(whole)}
          />
          <Button label={t('common.save')} isBusy={isSaving} onPress={handleSave} />
        </ButtonRow>
      }
    >
      {!untrimmed.isLoading && (
        <TraceMap bounds={(untrimmed.data ?? trace).bounds} cut={cut} style={styles.map} />
      )}
      <ScrollView
        alwaysBounceVertical={false}
        indicatorStyle="white"
        style={styles.panel}
        contentContainerStyle={styles.controls}
      >
        {height / fontScale >= MIN_HEIGHT_FOR_CHART && (
          <ElevationChart trace={preview} height={CHART_HEIGHT} />
        )}
        <EndSlider
          fillsFromEnd
          label={t('traces.trim.start')}
          valueText={format.time(cut?.ends[0].timeMs)}
          seq={range.fromSeq}
          lastSeq={lastSeq}
          onChange={(seq) => setRange((now) => withStartAt(now, seq, lastSeq))}
        />
        <EndSlider
          label={t('traces.trim.end')}
          valueText={format.time(cut?.ends[1].timeMs)}
          seq={range.toSeq}
          lastSeq={lastSeq}
          onChange={(seq) => setRange((now) => withEndAt(now, seq, lastSeq))}
        />
        <HeadlineFigures figures={cut?.figures ?? trace} />
        <AppText variant="caption">
          {mayBeOnline(trace) ? t('traces.trim.hintAfterUpload') : t('traces.trim.hint')}
        </AppText>
      </ScrollView>
      {discardDialog}
    </Screen>
  );
};

const TraceTrimScreen = ({ route }) => (
  <TraceGate traceId={route.params.traceId}>
    {(trace) => <TraceTrim key={trace.trackKey} trace={trace} />}
  </TraceGate>
);

const useStyles = themedStyles((colors) => ({
  content: { justifyContent: 'flex-end' },
  map: { flex: 1 },
  panel: { flexGrow: 0, maxHeight: '60%', backgroundColor: colors.card },
  controls: { ...column, gap: space.sm, padding: space.md, paddingTop: 12 },
}));

export default TraceTrimScreen;
