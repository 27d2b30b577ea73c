import { useTranslation } from 'react-i18next';
import Banner from '../Banner.js';

/** Says why the map is plain. `baseStyle` comes from useBaseStyle. */
const StyleProblemBanner = ({ baseStyle: { problem, styleId, retry } }) => {
  const { t } = useTranslation();
  if (!problem) return null;
  return (
    <Banner
      icon="map-outline"
      message={t(`map.styleProblems.${problem}`, { name: t(`map.styles.names.${styleId}`) })}
      actionLabel={problem === 'failed' && t('map.reloadStyle')}
      onAction={retry}
    />
  );
};

export default StyleProblemBanner;
