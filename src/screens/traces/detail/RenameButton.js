import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../../components/ConfirmDialog.js';
import IconButton from '../../../components/IconButton.js';
import TextField from '../../../components/TextField.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import { useServices } from '../../../context/ServicesContext.js';

const MAX_NAME_LENGTH = 100;

const RenameButton = ({ trace }) => {
  const { t } = useTranslation();
  const { traces } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState(null);

  const handleChange = (text) => {
    setTyped(text);
    setError(null);
  };

  const handleOpen = () => {
    handleChange(trace.name);
    setIsOpen(true);
  };

  const [handleSave, isSaving] = useBusyAction(async () => {
    const name = typed.trim();
    if (name === '') return setError(t('traces.rename.required'));
    if ([...name].length > MAX_NAME_LENGTH) {
      return setError(t('traces.rename.tooLong', { max: MAX_NAME_LENGTH }));
    }
    await traces.update(trace.id, { name });
    return setIsOpen(false);
  });

  return (
    <>
      <IconButton icon="pencil-outline" label={t('traces.rename.action')} onPress={handleOpen} />
      <ConfirmDialog
        visible={isOpen}
        title={t('traces.rename.title')}
        confirmLabel={t('common.save')}
        isBusy={isSaving}
        onConfirm={handleSave}
        onClose={() => setIsOpen(false)}
      >
        <TextField
          autoFocus
          selectTextOnFocus
          label={t('traces.rename.name')}
          hint={t('traces.rename.hint')}
          value={typed}
          error={error}
          returnKeyType="done"
          onChangeText={handleChange}
          onSubmitEditing={handleSave}
        />
      </ConfirmDialog>
    </>
  );
};

export default RenameButton;
