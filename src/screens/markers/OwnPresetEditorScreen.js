import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/vanilla/shallow';
import Button from '../../components/Button.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import IconButton from '../../components/IconButton.js';
import Screen from '../../components/Screen.js';
import TextField from '../../components/TextField.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useDiscardQuestion } from '../../components/use-discard-question.js';
import { useAppStore, useServices } from '../../context/ServicesContext.js';
import { describeError } from '../../rules/app-error.js';
import { readPresetForm } from '../../rules/survey/own-preset-form.js';
import { writeTags } from '../../rules/survey/tags.js';
import IconChoice from './IconChoice.js';

const OwnPresetEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const { preferences, adapters } = useServices();
  const presets = useAppStore('preferences', ({ settings }) => settings.ownPresets);
  const presetId = route.params?.presetId;
  const [original] = useState(() => {
    const blank = { id: adapters.randomUUID(), name: '', icon: 'star', tags: {} };
    const { tags, ...fields } = presets.find(({ id }) => id === presetId) ?? blank;
    return { ...fields, tagsText: writeTags(tags) };
  });
  const [draft, setDraft] = useState(original);
  const [hasTried, setHasTried] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { discardDialog, leave } = useDiscardQuestion(!shallow(draft, original), {});
  const { preset, errors } = readPresetForm(draft);
  const errorOf = (field) => hasTried && errors[field] && describeError(t, errors[field]);
  const isThis = ({ id }) => id === draft.id;

  const storeAndLeave = (ownPresets) => preferences.changeSettings({ ownPresets }).then(leave);

  const [handleSave, isSaving] = useBusyAction(() => {
    setHasTried(true);
    if (!preset) throw errors.name ?? errors.tags;
    return storeAndLeave(
      presets.some(isThis)
        ? presets.map((one) => (isThis(one) ? preset : one))
        : [...presets, preset],
    );
  });

  const [handleDelete] = useBusyAction(() => {
    setIsConfirmingDelete(false);
    return storeAndLeave(presets.filter((one) => !isThis(one)));
  });

  return (
    <Screen
      title={presetId ? t('markers.own.editTitle') : t('markers.own.newTitle')}
      actions={
        presetId && (
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
      footer={<Button label={t('common.save')} isBusy={isSaving} onPress={handleSave} />}
    >
      <TextField
        label={t('markers.own.name')}
        value={draft.name}
        error={errorOf('name')}
        returnKeyType="done"
        onChangeText={(name) => setDraft({ ...draft, name })}
      />
      <TextField
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        label={t('markers.own.tags')}
        hint={t('markers.own.tagsHint')}
        value={draft.tagsText}
        error={errorOf('tags')}
        onChangeText={(tagsText) => setDraft({ ...draft, tagsText })}
      />
      <IconChoice value={draft.icon} onChange={(icon) => setDraft({ ...draft, icon })} />
      <ConfirmDialog
        isDestructive
        visible={isConfirmingDelete}
        title={t('markers.own.removeTitle', { name: original.name })}
        message={t('markers.own.removeMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={handleDelete}
        onClose={() => setIsConfirmingDelete(false)}
      />
      {discardDialog}
    </Screen>
  );
};

export default OwnPresetEditorScreen;
