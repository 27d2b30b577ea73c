import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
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
import { wholeRange } from '../../rules/track/ranges.js';
import { withEndAt, withStartAt } from '../../rules/track/trim.js';
import ElevationChart from './ElevationChart.js';
import HeadlineFigures from './HeadlineFigures.js';
import TraceGate from './TraceGate.js';
import TraceMap from './TraceMap.js';
import EndSlider from './trim/EndSlider.js';
import PartChips from './trim/PartChips.js';
import { useTrimDraft } from './trim/use-trim-draft.js';
import { useCut } from './use-cut.js';
import { usePacedRead } from './use-paced-read.js';

const CHART_HEIGHT = 56;
/** On a shorter window the map and the sliders need all the room. */
const MIN_HEIGHT_FOR_CHART = 720;

const TraceTrim = ({ trace }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { review, traces } = useServices();
  const format = useFormat();
  const { height, fontScale } = useWindowDimensions();
  const draft = useTrimDraft(trace);
  const part = draft.parts[draft.index];
  const isStretch = draft.index > 0;

  const whole = wholeRange(trace);
  const lastSeq = whole.toSeq;
  const preview = { ...trace, trim: draft.trim };
  const { data: cut } = useCut(preview);
  const untrimmed = useRead(['figures', trace.trackKey, whole], () =>
    review.readFigures(trace, whole),
  );

  const { data: partEnds } = usePacedRead(['ends', trace.trackKey, part], () =>
    Promise.all([part.fromSeq, part.toSeq].map((seq) => review.readPoint(trace, seq))),
  );
  const writeTime = isSameDay(trace.startedAt, trace.endedAt) ? format.time : format.dateTime;

  const isUnsaved = JSON.stringify(draft.trim) !== JSON.stringify(trace.trim);
  const { discardDialog, leave } = useDiscardQuestion(isUnsaved, {
    message: t('traces.trim.unsaved'),
  });
  const [handleSave, isSaving] = useBusyAction(async () => {
    await traces.setTrim(trace.id, draft.ranges);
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
            disabled={draft.trim === null}
            onPress={draft.reset}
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
        style={styles.panel}
        contentContainerStyle={styles.controls}
      >
        {height / fontScale >= MIN_HEIGHT_FOR_CHART && (
          <ElevationChart trace={preview} height={CHART_HEIGHT} />
        )}
        <PartChips draft={draft} />
        <EndSlider
          fillsFromEnd={!isStretch}
          label={isStretch ? t('traces.trim.leaveFrom') : t('traces.trim.start')}
          valueText={writeTime(partEnds?.[0].timeMs)}
          seq={part.fromSeq}
          lastSeq={lastSeq}
          onChange={(seq) => draft.move((now) => withStartAt(now, seq, lastSeq))}
        />
        <EndSlider
          fillsFromEnd={isStretch}
          label={isStretch ? t('traces.trim.leaveUntil') : t('traces.trim.end')}
          valueText={writeTime(partEnds?.[1].timeMs)}
          seq={part.toSeq}
          lastSeq={lastSeq}
          onChange={(seq) => draft.move((now) => withEndAt(now, seq, lastSeq))}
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
