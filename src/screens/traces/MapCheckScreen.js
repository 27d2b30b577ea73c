import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ProgressBar from '../../components/ProgressBar.js';
import Screen from '../../components/Screen.js';
import { column, space } from '../../config/theme.js';
import { themedStyles } from '../../context/ThemeContext.js';
import { describeError } from '../../rules/app-error.js';
import { MAX_CELLS_PER_CHECK } from '../../rules/map-check/cells.js';
import Findings from './check/Findings.js';
import { useFindings } from './check/use-findings.js';
import { useMapCheck } from './check/use-map-check.js';
import TraceGate from './TraceGate.js';
import TraceMap from './TraceMap.js';
import { useCut } from './use-cut.js';

/** A map that gave way to the list would lose part of the trace that it had framed. */
const MAP_SHARE_OF_WINDOW = 0.45;

const NextStep = ({ trace, findings, check }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (check.isChecking) {
    return (
      <>
        <ProgressBar label={t('mapCheck.checking')} fraction={check.fraction} />
        <Button variant="secondary" label={t('common.cancel')} onPress={check.cancel} />
      </>
    );
  }
  if (!findings) return <Button label={t('mapCheck.check')} onPress={check.start} />;
  if (findings.unchecked) return <Button label={t('mapCheck.checkRest')} onPress={check.start} />;
  if (findings.isNarrowed && trace.remoteId === null) {
    return <Button label={t('mapCheck.toUpload')} onPress={() => navigation.goBack()} />;
  }
  return (
    <Button
      variant="secondary"
      icon="refresh"
      label={t('mapCheck.checkAgain')}
      onPress={check.start}
    />
  );
};

const MapCheck = ({ trace, startsAtOnce }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const { data: cut } = useCut(trace);
  const findings = useFindings(cut);
  const check = useMapCheck(trace.id, { startsAtOnce });
  const [shown, setShown] = useState(null);

  return (
    <Screen
      title={t('mapCheck.title')}
      scrolls={false}
      footer={
        <>
          {check.error && <Banner tone="error" message={describeError(t, check.error)} />}
          <NextStep trace={trace} findings={findings} check={check} />
        </>
      }
    >
      <TraceMap
        bounds={trace.bounds}
        cut={cut}
        stretches={findings?.stretches}
        focus={shown}
        style={{ height: Math.round((height * MAP_SHARE_OF_WINDOW) / fontScale) }}
      />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={styles.list}
      >
        {findings && (
          <Findings
            trace={trace}
            findings={findings}
            shown={shown}
            onShow={(part) => setShown({ ...part })}
          />
        )}
        {(!findings || findings.unchecked) && (
          <AppText variant="secondary">
            {t('mapCheck.terms', { squares: MAX_CELLS_PER_CHECK })}
          </AppText>
        )}
      </ScrollView>
    </Screen>
  );
};

const MapCheckScreen = ({ route: { params } }) => (
  <TraceGate traceId={params.traceId}>
    {(trace) => <MapCheck trace={trace} startsAtOnce={params.startsAtOnce} />}
  </TraceGate>
);

const useStyles = themedStyles((colors) => ({
  panel: { flex: 1, backgroundColor: colors.card },
  list: { ...column, gap: space.sm, padding: space.md },
}));

export default MapCheckScreen;
