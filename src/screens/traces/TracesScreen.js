import { useFocusEffect, usePreventRemove } from '@react-navigation/native';
import { isSameMonth } from 'date-fns/isSameMonth';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import ErrorState from '../../components/ErrorState.js';
import LoadingState from '../../components/LoadingState.js';
import Screen from '../../components/Screen.js';
import { column, space } from '../../config/theme.js';
import { useServices, useToast } from '../../context/ServicesContext.js';
import ImportButton from '../files/ImportButton.js';
import FailureReport, { describeFailedBatch } from './list/FailureReport.js';
import ListControls from './list/ListControls.js';
import ListPlaceholder from './list/ListPlaceholder.js';
import MonthHeading from './list/MonthHeading.js';
import SelectionActions from './list/SelectionActions.js';
import SelectionBar from './list/SelectionBar.js';
import TraceRow from './list/TraceRow.js';
import { useSelection } from './list/use-selection.js';
import { useTraceList } from './list/use-trace-list.js';
import { useOnlineRefresh } from './use-online-refresh.js';

const isNarrowed = ({ search, onlyNotUploaded }) => search !== '' || onlyNotUploaded;

const startsMonth = (rows, index) =>
  index === 0 || !isSameMonth(rows[index].startedAt, rows[index - 1].startedAt);

const TracesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { uploader, onlineImports, reportError } = useServices();
  const toast = useToast();
  const [query, setQuery] = useState({ search: '', onlyNotUploaded: false });
  const selection = useSelection();
  const [failures, setFailures] = useState([]);
  useOnlineRefresh();
  useFocusEffect(
    useCallback(() => void onlineImports.check().catch(reportError), [onlineImports, reportError]),
  );

  const isSelecting = selection.isActive;
  const { rows, answeredQuery, error, reload, loadMore } = useTraceList(query);
  const hasControls = rows !== undefined && (rows.length > 0 || isNarrowed(answeredQuery));

  // Going back ends the selection first.
  usePreventRemove(isSelecting, selection.end);

  const handleOpen = useCallback(
    ({ id }) => {
      // There it can be mended, uploaded or deleted, which would leave the report wrong.
      setFailures((now) => now.filter((trace) => trace.id !== id));
      navigation.navigate('TraceDetail', { traceId: id });
    },
    [navigation],
  );

  const handleUpload = async (chosen) => {
    selection.end();
    setFailures([]);
    const failed = await uploader.uploadSeveral(chosen);
    setFailures(failed);
    if (failed.length === 0) toast.show(t('traces.upload.done', { count: chosen.length }));
    else if (!navigation.isFocused()) toast.show(describeFailedBatch(t, failed));
  };

  const count = selection.traces.length;
  const selectionTitle = count > 0 ? t('library.selected', { count }) : t('traces.select.title');
  const footer = isSelecting ? (
    <SelectionBar selection={selection} onUpload={handleUpload} />
  ) : (
    failures.length > 0 && <FailureReport failures={failures} onDismiss={() => setFailures([])} />
  );

  return (
    <Screen
      title={isSelecting ? selectionTitle : t('traces.list.title')}
      actions={isSelecting ? <SelectionActions selection={selection} /> : <ImportButton />}
      scrolls={false}
      footer={footer}
    >
      <FlatList
        data={rows}
        renderItem={({ item, index }) => (
          <>
            {startsMonth(rows, index) && (
              <MonthHeading timeMs={item.startedAt} query={answeredQuery} />
            )}
            <TraceRow
              trace={item}
              isSelected={isSelecting ? selection.has(item) : undefined}
              onPress={isSelecting ? selection.toggle : handleOpen}
            />
          </>
        )}
        ListHeaderComponent={
          hasControls && (
            <ListControls query={query} selection={selection} onQueryChange={setQuery} />
          )
        }
        ListEmptyComponent={
          !error && (rows ? <ListPlaceholder query={answeredQuery} /> : <LoadingState />)
        }
        ListFooterComponent={error && <ErrorState error={error} onRetry={reload} />}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { ...column, flexGrow: 1, gap: space.sm, padding: space.md },
});

export default TracesScreen;
