import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Chip from '../../../components/Chip.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import { useRead } from '../../../components/use-read.js';
import { space } from '../../../config/theme.js';
import { useAppStore, useServices } from '../../../context/ServicesContext.js';
import { useColors } from '../../../context/ThemeContext.js';
import { TOPICS } from '../../../rules/topics.js';
import FooterNotes from '../FooterNotes.js';
import HideEndsSheet from './HideEndsSheet.js';

const Note = ({ color, message, ...chipProps }) => (
  <FooterNotes>
    <View style={styles.note}>
      <AppText variant="secondary" color={color} style={styles.words}>
        {message}
      </AppText>
      <Chip {...chipProps} />
    </View>
  </FooterNotes>
);

const describeExposed = (t, exposed, traceCount) => {
  if (traceCount > 1) {
    return t('ends.exposed.several', { count: new Set(exposed.map((end) => end.traceId)).size });
  }
  return t(`ends.exposed.${exposed.length > 1 ? 'both' : exposed[0].side}`);
};

/**
 * `endsNote` says which ends an upload of these traces would give away, and offers to trim them off
 * in `endsSheet`. Render both.
 */
export const useExposedEnds = (traceIds) => {
  const colors = useColors();
  const { t } = useTranslation();
  const { ends } = useServices();
  const zones = useAppStore('preferences', (state) => state.zones);
  const { data: exposed = [] } = useRead([...TOPICS.library, 'exposedEnds', traceIds, zones], () =>
    ends.findExposed(traceIds),
  );
  const [previewed, setPreviewed] = useState(null);
  const [applied, setApplied] = useState(null);
  // On another screen the user may trim by hand, and Undo would throw that away.
  useFocusEffect(useCallback(() => () => setApplied(null), []));

  const [handlePreview] = useBusyAction(async () => setPreviewed(await ends.planHiding(traceIds)));
  const [handleHide, isHiding] = useBusyAction(async () => {
    await ends.hide(previewed);
    setApplied({ trims: previewed, selection: traceIds.join() });
    setPreviewed(null);
  });
  const [handleUndo] = useBusyAction(async () => {
    await ends.undoHiding(applied.trims);
    setApplied(null);
  });

  const canUndo = applied?.selection === traceIds.join();
  const words =
    exposed.length > 0
      ? { color: colors.warning, message: describeExposed(t, exposed, traceIds.length) }
      : { color: colors.success, message: t('ends.hidden') };
  const action = canUndo
    ? { icon: 'arrow-undo-outline', label: t('ends.undo'), onPress: handleUndo }
    : { icon: 'cut-outline', label: t('ends.hide'), onPress: handlePreview };

  return {
    endsNote: (canUndo || exposed.length > 0) && <Note {...words} {...action} />,
    endsSheet: previewed && (
      <HideEndsSheet
        trims={previewed}
        isBusy={isHiding}
        onConfirm={handleHide}
        onClose={() => setPreviewed(null)}
      />
    ),
  };
};

const styles = StyleSheet.create({
  note: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, flexBasis: 100 },
});
