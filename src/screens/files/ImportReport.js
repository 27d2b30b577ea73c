import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import { useRead } from '../../components/use-read.js';
import { space } from '../../config/theme.js';
import { useFormat, useServices } from '../../context/ServicesContext.js';
import { useColors } from '../../context/ThemeContext.js';
import { describeError } from '../../rules/app-error.js';
import { describeFlaw, LEFT_OUT_COUNTS } from '../../rules/import/result.js';

const FIRST_NAME_COUNT = 6;
const MORE_NAME_COUNT = 100;

const Line = (props) => <AppText variant="secondary" color={useColors().text} {...props} />;

const groupByReason = (entries) => {
  const namesOf = new Map();
  for (const { name, reason } of entries) {
    namesOf.set(reason, [...(namesOf.get(reason) ?? []), name]);
  }
  return [...namesOf];
};

/** Names every item, and gives each reason once. A zip can hold thousands, so they come in pages. */
const NamesBanner = ({ items, describe, ...bannerProps }) => {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(FIRST_NAME_COUNT);
  if (items.length === 0) return null;
  return (
    <Banner
      {...bannerProps}
      actionLabel={items.length > shownCount ? t('files.result.showMore') : undefined}
      onAction={() => setShownCount(shownCount + MORE_NAME_COUNT)}
    >
      {groupByReason(items.slice(0, shownCount).map(describe)).map(([reason, names]) => (
        <View key={reason} style={styles.group}>
          <AppText variant="label">{names.join(', ')}</AppText>
          <Line>{reason}</Line>
        </View>
      ))}
    </Banner>
  );
};

const OnlineCopies = ({ traces }) => {
  const { t } = useTranslation();
  const { onlineImports } = useServices();
  const { data: count, error } = useRead(['onlineImports', traces[0].id], () =>
    onlineImports.countOnline(traces),
  );
  if (count === undefined) {
    return (
      <AppText variant="secondary">
        {error ? t('library.imported.unchecked') : t('library.imported.checking')}
      </AppText>
    );
  }
  return (
    count > 0 && (
      <Banner
        tone="success"
        icon="cloud-done-outline"
        message={t('library.imported.online', { count })}
      />
    )
  );
};

/** What an import left out, and why. */
const ImportReport = ({ result }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = LEFT_OUT_COUNTS.filter((name) => result[name] > 0);
  return (
    <>
      {result.traces.some((trace) => trace.importOrigin) && <OnlineCopies traces={result.traces} />}
      {counted.length > 0 && (
        <Banner icon="cut-outline" title={t('files.result.leftOut')}>
          {counted.map((name) => (
            <View key={name} accessible style={styles.count}>
              <Line style={styles.reason}>{t(`files.result.counts.${name}`)}</Line>
              <AppText variant="label">{format.count(result[name])}</AppText>
            </View>
          ))}
        </Banner>
      )}
      <NamesBanner
        icon="copy-outline"
        title={t('files.result.shorterCopies')}
        items={result.shorterCopies}
        describe={(name) => ({ name, reason: t('files.result.shorterCopiesHint') })}
      />
      <NamesBanner
        tone="warning"
        title={t('files.result.flawed')}
        items={result.flaws}
        describe={(flaw) => ({ name: flaw.name, reason: describeFlaw(t, flaw) })}
      />
      <NamesBanner
        tone="error"
        title={t('files.result.notImported', { count: result.failures.length })}
        items={result.failures}
        describe={({ name, error }) => ({ name, reason: describeError(t, error) })}
      />
    </>
  );
};

const styles = StyleSheet.create({
  group: { marginTop: space.xs },
  count: { flexDirection: 'row', gap: space.sm },
  reason: { flex: 1 },
});

export default ImportReport;
