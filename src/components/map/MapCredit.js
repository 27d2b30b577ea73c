import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mapColors, radii, textScales } from '../../config/theme.js';
import AppText from '../AppText.js';
import Row from '../Row.js';
import Sheet from '../Sheet.js';
import Touchable from '../Touchable.js';
import { useOpenUrl } from '../use-open-url.js';

/**
 * Every credit, always in view. Links this small cannot each take a thumb, so the strip is one
 * target: it opens its only link, or a sheet of them. `children` use the room above the strip.
 */
const MapCredit = ({ credits, children }) => {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const handlePress = () => (credits.length > 1 ? setIsSheetOpen(true) : openUrl(credits[0].url));
  return (
    <>
      <Touchable role="link" onPress={handlePress} style={styles.target}>
        {children}
        <View style={styles.strip}>
          <AppText variant="caption" maxFontSizeMultiplier={textScales.bar} style={styles.words}>
            {credits.map(({ text }) => text).join(' · ')}
          </AppText>
        </View>
      </Touchable>
      <Sheet visible={isSheetOpen} title={t('map.credits')} onClose={() => setIsSheetOpen(false)}>
        {credits.map(({ text, url }) => (
          <Row key={text} role="link" title={text} onPress={() => openUrl(url)} />
        ))}
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'flex-end' },
  strip: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.chip,
    backgroundColor: mapColors.creditFill,
  },
  words: { fontSize: 11, color: mapColors.darkCasing },
});

export default MapCredit;
