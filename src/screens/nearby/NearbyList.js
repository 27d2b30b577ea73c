import { memo, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState.js';
import ErrorState from '../../components/ErrorState.js';
import LoadingState from '../../components/LoadingState.js';
import { column, space } from '../../config/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { isPartial } from '../../rules/nearby/loaded-area.js';
import NearbySummary from './NearbySummary.js';
import PublicTraceItem from './PublicTraceItem.js';

const ROWS_PER_BATCH = 4;

const stayPut = () => {};

const NoTraces = ({ status, error, onZoomIn }) => {
  const { t } = useTranslation();
  const { nearby } = useServices();

  if (status === 'tooLarge') {
    return (
      <EmptyState
        title={t('nearby.tooLarge.title')}
        message={t('nearby.tooLarge.message')}
        actionLabel={t('nearby.tooLarge.action')}
        onAction={onZoomIn}
      />
    );
  }
  if (status === 'failed') {
    return <ErrorState title={t('nearby.errors.failed')} error={error} onRetry={nearby.retry} />;
  }
  if (status !== 'ready') return <LoadingState message={t('nearby.loading')} />;
  return (
    <EmptyState
      icon="footsteps-outline"
      title={t('nearby.empty.title')}
      message={t('nearby.empty.message')}
    />
  );
};

const NearbyList = ({ progress, viewBounds, traces, selectedKey, onSelect, onZoomIn, style }) => {
  const list = useRef(null);
  // If what has loaded so far passes the view by, that does not make the view empty.
  const hasSummary =
    traces.length > 0 || (progress.status === 'ready' && isPartial(progress.loaded));

  const areaKey = progress.loaded.area?.key;
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [areaKey]);

  const handleSelect = useCallback(
    (trace) => {
      onSelect(trace?.key ?? null);
      // The row is about to grow, and its link must not land below the fold.
      if (trace)
        requestAnimationFrame(() => list.current?.scrollToItem({ item: trace, viewPosition: 0.5 }));
    },
    [onSelect],
  );

  return (
    <FlatList
      ref={list}
      data={traces}
      extraData={`${selectedKey} ${viewBounds}`}
      renderItem={({ item }) => (
        <PublicTraceItem
          trace={item}
          viewBounds={viewBounds}
          isSelected={item.key === selectedKey}
          onSelect={handleSelect}
        />
      )}
      ListHeaderComponent={
        hasSummary ? <NearbySummary progress={progress} viewBounds={viewBounds} /> : null
      }
      ListEmptyComponent={hasSummary ? null : <NoTraces {...progress} onZoomIn={onZoomIn} />}
      initialNumToRender={ROWS_PER_BATCH}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={5}
      onScrollToIndexFailed={stayPut}
      style={style}
      contentContainerStyle={hasSummary ? styles.rows : styles.message}
    />
  );
};

const styles = StyleSheet.create({
  rows: { ...column, gap: space.sm, padding: space.md, paddingTop: space.sm },
  message: { flexGrow: 1 },
});

export default memo(NearbyList);
