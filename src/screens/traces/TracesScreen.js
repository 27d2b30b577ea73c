import { usePreventRemove } from '@react-navigation/native';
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
import SelectionBar from './list/SelectionBar.js';
import TraceRow from './list/TraceRow.js';
import { useTraceList } from './list/use-trace-list.js';
import { useEndProtection } from './use-end-protection.js';
import { useOnlineRefresh } from './use-online-refresh.js';

const isNarrowed = ({ search, onlyNotUploaded }) => search !== '' || onlyNotUploaded;

const toggled = (selected, trace) => {
  const others = selected.filter(({ id }) => id !== trace.id);
  return others.length < selected.length ? others : [...selected, trace];
};

const TracesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { uploader } = useServices();
  const toast = useToast();
  const protection = useEndProtection();
  const [query, setQuery] = useState({ search: '', onlyNotUploaded: false });
  const [selected, setSelected] = useState(null);
  const [failures, setFailures] = useState([]);
  useOnlineRefresh();

  const isSelecting = selected !== null;
  const { rows, answeredQuery, error, reload, loadMore } = useTraceList(
    isSelecting ? { ...query, onlyNotUploaded: true } : query,
  );
  const hasControls = rows !== undefined && (rows.length > 0 || isNarrowed(answeredQuery));

  // Going back ends the selection first.
  usePreventRemove(isSelecting, () => setSelected(null));

  const handleOpen = useCallback(
    ({ id }) => {
      // There it can be mended, uploaded or deleted, which would leave the report wrong.
      setFailures((now) => now.filter(({ trace }) => trace.id !== id));
      navigation.navigate('TraceDetail', { traceId: id });
    },
    [navigation],
  );
  const handleToggle = useCallback((trace) => setSelected((now) => toggled(now, trace)), []);

  const handleUpload = async () => {
    setSelected(null);
    setFailures([]);
    const failed = await uploader.uploadSeveral(selected);
    setFailures(failed);
    if (failed.length === 0) toast.show(t('traces.upload.done', { count: selected.length }));
    else if (!navigation.isFocused()) toast.show(describeFailedBatch(t, failed));
  };

  const footer = isSelecting ? (
    <SelectionBar selected={selected} protection={protection} onUpload={handleUpload} />
  ) : (
    failures.length > 0 && <FailureReport failures={failures} onDismiss={() => setFailures([])} />
  );

  return (
    <Screen
      title={isSelecting ? t('traces.select.title') : t('traces.list.title')}
      actions={!isSelecting && <ImportButton />}
      scrolls={false}
      footer={footer}
    >
      <FlatList
        data={rows}
        renderItem={({ item }) => (
          <TraceRow
            trace={item}
            isSelected={selected?.some(({ id }) => id === item.id)}
            onPress={isSelecting ? handleToggle : handleOpen}
          />
        )}
        ListHeaderComponent={
          hasControls && (
            <ListControls
              query={query}
              isSelecting={isSelecting}
              onQueryChange={setQuery}
              onStartSelecting={() => setSelected([])}
            />
          )
        }
        ListEmptyComponent={
          !error && (rows ? <ListPlaceholder query={answeredQuery} /> : <LoadingState />)
        }
        ListFooterComponent={error && <ErrorState error={error} onRetry={reload} />}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        windowSize={7}
        indicatorStyle="white"
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {protection.eraseDialog}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { ...column, flexGrow: 1, gap: space.sm, padding: space.md },
});

export default TracesScreen;
