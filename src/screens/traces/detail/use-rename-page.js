import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button.js';
import ButtonRow from '../../../components/ButtonRow.js';
import TextField from '../../../components/TextField.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import { useServices } from '../../../context/ServicesContext.js';
import { MAX_NAME_LENGTH } from '../../../rules/gpx/limits.js';

/** A Sheet's props. A stray tap beside the sheet keeps what was typed; only Cancel discards that. */
export const useRenamePage = (trace, onDone) => {
  const { t } = useTranslation();
  const { traces } = useServices();
  const [typed, setTyped] = useState(trace.name);
  const [error, setError] = useState(null);

  const handleChange = (text) => {
    setTyped(text);
    setError(null);
  };

  const handleCancel = () => {
    handleChange(trace.name);
    onDone();
  };

  const [handleSave, isSaving] = useBusyAction(async () => {
    const name = typed.trim();
    if (name === '') return setError(t('traces.rename.required'));
    if ([...name].length > MAX_NAME_LENGTH) {
      return setError(t('traces.rename.tooLong', { max: MAX_NAME_LENGTH }));
    }
    await traces.update(trace.id, { name });
    return onDone();
  });

  return {
    title: t('traces.rename.title'),
    children: (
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
    ),
    footer: (
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={handleCancel} />
        <Button label={t('common.save')} isBusy={isSaving} onPress={handleSave} />
      </ButtonRow>
    ),
  };
};
