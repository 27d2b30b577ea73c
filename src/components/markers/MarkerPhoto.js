import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { radii } from '../../config/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { themedStyles } from '../../context/ThemeContext.js';
import Touchable from '../Touchable.js';
import { useRead } from '../use-read.js';

/** A strip of the photo in the file `name`, which a tap opens out. */
const MarkerPhoto = ({ name }) => {
  const { t } = useTranslation();
  const { markers } = useServices();
  const styles = useStyles();
  const [isWhole, setIsWhole] = useState(false);
  const { data: uri } = useRead(['attachment', name], () => markers.uriOf(name));
  return (
    <Touchable
      aria-label={t('markers.kinds.photo')}
      aria-expanded={isWhole}
      onPress={() => setIsWhole(!isWhole)}
      style={[styles.frame, isWhole && styles.whole]}
    >
      {uri && (
        <Image source={{ uri }} resizeMode={isWhole ? 'contain' : 'cover'} style={styles.photo} />
      )}
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  frame: {
    aspectRatio: 2,
    borderRadius: radii.row,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  whole: { aspectRatio: 3 / 4 },
  photo: { flex: 1 },
}));

export default MarkerPhoto;
