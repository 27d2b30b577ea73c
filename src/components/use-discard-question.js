import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog.js';

/**
 * Asks before the user leaves a screen while `isUnsaved`. The screen renders `discardDialog`, and
 * once it has saved it calls `leave`, which goes back with no question.
 */
export const useDiscardQuestion = (isUnsaved, { title, message }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldExit, setHeldExit] = useState(null);
  const isSaved = useRef(false);

  usePreventRemove(isUnsaved, ({ data: { action } }) => {
    if (isSaved.current) navigation.dispatch(action);
    else setHeldExit(action);
  });

  const leave = () => {
    isSaved.current = true;
    // The user may have gone back during a slow save.
    if (navigation.isFocused()) navigation.goBack();
  };

  const handleDiscard = () => {
    setHeldExit(null);
    // The dialog can still be tapped while it fades.
    if (heldExit) navigation.dispatch(heldExit);
  };

  const discardDialog = (
    <ConfirmDialog
      visible={heldExit !== null}
      title={title ?? t('common.discard.title')}
      message={message}
      cancelLabel={t('common.discard.stay')}
      confirmLabel={t('common.discard.confirm')}
      isDestructive
      onConfirm={handleDiscard}
      onClose={() => setHeldExit(null)}
    />
  );

  return { discardDialog, leave };
};
