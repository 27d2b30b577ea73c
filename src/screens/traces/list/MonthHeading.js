import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.js';
import { useRead } from '../../../components/use-read.js';
import Wrap from '../../../components/Wrap.js';
import { space } from '../../../config/theme.js';
import { useFormat, useServices } from '../../../context/ServicesContext.js';
import { monthAround } from '../../../rules/search-text.js';
import { TOPICS } from '../../../rules/topics.js';

/** A month, with the totals of its traces that match `query`, whether or not they are loaded. */
const MonthHeading = ({ timeMs, query }) => {
  const { t } = useTranslation();
  const { library } = useServices();
  const format = useFormat();
  const inMonth = { ...query, period: monthAround(timeMs) };
  const { data } = useRead([...TOPICS.library, 'totals', inMonth], () => library.totals(inMonth), {
    enabled: useIsFocused(),
  });

  return (
    <Wrap accessible role="heading" aria-level={2} style={styles.heading}>
      <AppText variant="section">{format.month(timeMs)}</AppText>
      {data && (
        <AppText variant="secondary">
          {`${t('library.traceCount', { count: data.traceCount })} · ${format.distance(data.distanceM)}`}
        </AppText>
      )}
    </Wrap>
  );
};

const styles = StyleSheet.create({
  heading: {
    alignItems: 'baseline',
    justifyContent: 'space-between',
    rowGap: 0,
    marginTop: space.xs,
    marginBottom: space.sm,
    paddingHorizontal: 2,
  },
});

export default memo(MonthHeading);
