import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import TextLink from '../../components/TextLink.js';
import { useRead } from '../../components/use-read.js';
import { space } from '../../config/theme.js';
import { useFormat, useServices } from '../../context/ServicesContext.js';
import { themedStyles, useColors } from '../../context/ThemeContext.js';
import { describeError } from '../../rules/app-error.js';
import { groupBy } from '../../rules/group-by.js';
import { describeFlaw, LEFT_OUT_COUNTS } from '../../rules/import/result.js';

const FIRST_NAME_COUNT = 6;
const MORE_NAME_COUNT = 100;

const Line = (props) => <AppText variant="secondary" color={useColors().text} {...props} />;

const Part = ({ icon, tone = 'accent', title, children }) => {
  const styles = useStyles();
  const color = useColors()[tone];
  return (
    <View style={styles.part}>
      <View style={styles.line}>
        <Icon name={icon} color={color} />
        <AppText variant="label" color={color} style={styles.words}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
};

/** Names every item, and gives each reason once. A zip can hold thousands, so they come in pages. */
const NamesPart = ({ items, describe, ...partProps }) => {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(FIRST_NAME_COUNT);
  if (items.length === 0) return null;
  const groups = groupBy(items.slice(0, shownCount).map(describe), ({ reason }) => reason);
  return (
    <Part {...partProps}>
      {[...groups].map(([reason, entries]) => (
        <View key={reason}>
          <AppText variant="label">{entries.map(({ name }) => name).join(', ')}</AppText>
          <Line>{reason}</Line>
        </View>
      ))}
      {items.length > shownCount && (
        <TextLink
          label={t('files.result.showMore')}
          onPress={() => setShownCount(shownCount + MORE_NAME_COUNT)}
        />
      )}
    </Part>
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
      <Part
        tone="success"
        icon="cloud-done-outline"
        title={t('library.imported.online', { count })}
      />
    )
  );
};

/** What an import left out, and why: the worst first. */
const ImportReport = ({ result }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const counted = LEFT_OUT_COUNTS.filter((name) => result[name] > 0);
  return (
    <>
      <NamesPart
        tone="error"
        icon="alert-circle-outline"
        title={t('files.result.notImported', { count: result.failures.length })}
        items={result.failures}
        describe={({ name, error }) => ({ name, reason: describeError(t, error) })}
      />
      <NamesPart
        tone="warning"
        icon="warning-outline"
        title={t('files.result.flawed')}
        items={result.flaws}
        describe={(flaw) => ({ name: flaw.name, reason: describeFlaw(t, flaw) })}
      />
      {counted.length > 0 && (
        <Part icon="cut-outline" title={t('files.result.leftOut')}>
          {counted.map((name) => (
            <View key={name} accessible style={styles.line}>
              <Line style={styles.words}>{t(`files.result.counts.${name}`)}</Line>
              <AppText variant="label">{format.count(result[name])}</AppText>
            </View>
          ))}
        </Part>
      )}
      <NamesPart
        icon="copy-outline"
        title={t('files.result.shorterCopies')}
        items={result.shorterCopies}
        describe={(name) => ({ name, reason: t('files.result.shorterCopiesHint') })}
      />
      {result.traces.some((trace) => trace.importOrigin) && <OnlineCopies traces={result.traces} />}
    </>
  );
};

const useStyles = themedStyles((colors) => ({
  part: { gap: 6, paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.cardBorder },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
}));

export default ImportReport;
