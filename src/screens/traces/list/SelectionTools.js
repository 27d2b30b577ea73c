import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBusyAction } from '../../../components/use-busy-action.js';
import VisibilitySheet from '../../../components/VisibilitySheet.js';
import { useServices, useToast } from '../../../context/ServicesContext.js';
import { isUnsent } from '../../../rules/receipts.js';
import { KEEP_ON_PHONE } from '../../../rules/upload-holds.js';
import DockButton from '../../../components/DockButton.js';
import TagsSheet from './TagsSheet.js';

/** Changes what the selected traces would be uploaded with. Those that were sent stay as they went. */
const SelectionTools = ({ selection }) => {
  const { t } = useTranslation();
  const { library } = useServices();
  const toast = useToast();
  const [openSheet, setOpenSheet] = useState(null);
  const unsent = selection.traces.filter(isUnsent);
  const sentCount = selection.traces.length - unsent.length;
  const sentNote = sentCount > 0 ? t('library.sentStay', { count: sentCount }) : undefined;
  const areAllHeld = unsent.length > 0 && unsent.every(({ uploadHold }) => uploadHold !== null);
  const visibilities = new Set(unsent.map(({ visibility }) => visibility));
  const closeSheet = () => setOpenSheet(null);

  const [apply, isApplying] = useBusyAction(async (change, value, chosen = unsent) => {
    closeSheet();
    const changed = await change(chosen, value);
    selection.renew(changed);
    toast.show(t('library.changed', { count: changed.length }));
  });

  const handleHold = () => {
    if (areAllHeld) return apply(library.setHold, null);
    const unheld = unsent.filter(({ uploadHold }) => uploadHold === null);
    return apply(library.setHold, KEEP_ON_PHONE, unheld);
  };

  const tool = { disabled: unsent.length === 0 || isApplying, style: styles.tool };
  return (
    <View style={styles.tools}>
      <DockButton
        {...tool}
        icon="pricetags-outline"
        label={t('traces.form.tags')}
        onPress={() => setOpenSheet('tags')}
      />
      <DockButton
        {...tool}
        icon="eye-outline"
        label={t('common.visibility.label')}
        onPress={() => setOpenSheet('visibility')}
      />
      <DockButton
        {...tool}
        icon={areAllHeld ? 'lock-open-outline' : 'lock-closed-outline'}
        label={areAllHeld ? t('library.hold.lift') : t('library.hold.keep')}
        onPress={handleHold}
      />
      {openSheet === 'tags' && (
        <TagsSheet
          traces={unsent}
          note={sentNote}
          onSave={(changes) => apply(library.changeTags, changes)}
          onClose={closeSheet}
        />
      )}
      <VisibilitySheet
        visible={openSheet === 'visibility'}
        title={t('common.visibility.label')}
        hint={sentNote}
        value={visibilities.size === 1 ? [...visibilities][0] : null}
        onChange={(visibility) => apply(library.setVisibility, visibility)}
        onClose={closeSheet}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tools: { flexDirection: 'row' },
  tool: { flexGrow: 1, flexShrink: 1 },
});

export default SelectionTools;
