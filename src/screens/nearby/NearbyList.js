import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState.js';
import ErrorState from '../../components/ErrorState.js';
import LoadingState from '../../components/LoadingState.js';
import { column, space } from '../../config/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { isPartial } from '../../rules/nearby/picture.js';
import NearbySummary from './NearbySummary.js';
import PublicTraceItem from './PublicTraceItem.js';

const ROWS_PER_BATCH = 5;

const NoTraces = ({ status, picture, error, onZoomIn }) => {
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
  // What has loaded so far passes the view by, which does not make the view empty.
  if (isPartial(picture)) return <NearbySummary status={status} picture={picture} />;
  return (
    <EmptyState
      icon="footsteps-outline"
      title={t('nearby.empty.title')}
      message={t('nearby.empty.message')}
    />
  );
};

const NearbyList = ({ progress, traces, selectedKey, onSelect, onZoomIn, style }) => (
  <FlatList
    data={traces}
    extraData={selectedKey}
    renderItem={({ item }) => (
      <PublicTraceItem trace={item} isSelected={item.key === selectedKey} onSelect={onSelect} />
    )}
    ListHeaderComponent={traces.length > 0 ? <NearbySummary {...progress} /> : null}
    ListEmptyComponent={<NoTraces {...progress} onZoomIn={onZoomIn} />}
    initialNumToRender={ROWS_PER_BATCH}
    maxToRenderPerBatch={ROWS_PER_BATCH}
    style={style}
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, gap: space.sm, padding: space.md, paddingTop: space.sm },
});

export default NearbyList;
