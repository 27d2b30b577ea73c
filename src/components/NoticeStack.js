import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { iconSizes, radii, space } from '../config/theme.js';
import { themedStyles } from '../context/ThemeContext.js';
import { byUrgency } from '../rules/notices.js';
import AppText from './AppText.js';
import Banner from './Banner.js';
import Icon from './Icon.js';
import Sheet from './Sheet.js';
import Touchable from './Touchable.js';

const OtherNotices = ({ notices }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // An action may lead to another screen, which the sheet would cover.
  const handleAction = (notice) => {
    setIsOpen(false);
    notice.onAction();
  };
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.target}>
        <View style={styles.tab}>
          <AppText variant="label">
            {t('common.notices.more', { count: notices.length - 1 })}
          </AppText>
          <Icon name="chevron-down" size={iconSizes.inline} />
        </View>
      </Touchable>
      <Sheet visible={isOpen} title={t('common.notices.title')} onClose={() => setIsOpen(false)}>
        {notices.map((notice) => (
          <Banner
            key={notice.title ?? notice.message}
            {...notice}
            onAction={() => handleAction(notice)}
          />
        ))}
      </Sheet>
    </>
  );
};

/**
 * Shows the most urgent of `notices`, each a Banner's props or nothing, and counts the others.
 * Where room runs out, the banner scrolls and the count stays.
 */
const NoticeStack = ({ notices, style }) => {
  const styles = useStyles();
  const queue = byUrgency(notices);
  if (queue.length === 0) return null;
  return (
    <View testID="notices" style={[styles.stack, style]}>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} style={styles.first}>
        <Banner {...queue[0]} />
      </ScrollView>
      {queue.length > 1 && <OtherNotices notices={queue} />}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  stack: { flexShrink: 1, pointerEvents: 'box-none' },
  first: { flexGrow: 0, borderRadius: radii.row },
  target: { alignSelf: 'flex-start', marginHorizontal: space.sm },
  // It is drawn slimmer than the area that takes the tap, as the edge of a card under the first.
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderBottomLeftRadius: radii.row,
    borderBottomRightRadius: radii.row,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
}));

export default NoticeStack;
