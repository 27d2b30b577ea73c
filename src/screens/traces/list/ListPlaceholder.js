import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState.js';

/** Says why `query` found no traces. */
const ListPlaceholder = ({ query }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (query.search !== '') {
    return (
      <EmptyState
        icon="search-outline"
        title={t('traces.list.noMatch')}
        message={
          query.onlyNotUploaded ? t('traces.list.noMatchFiltered') : t('traces.list.noMatchHint')
        }
      />
    );
  }
  if (query.onlyNotUploaded) {
    return <EmptyState icon="cloud-done-outline" title={t('traces.list.allUploaded')} />;
  }
  return (
    <EmptyState
      icon="footsteps-outline"
      title={t('traces.list.empty')}
      message={t('traces.list.emptyHint')}
      actionLabel={t('traces.list.openMap')}
      onAction={() => navigation.popTo('Map')}
    />
  );
};

export default ListPlaceholder;
