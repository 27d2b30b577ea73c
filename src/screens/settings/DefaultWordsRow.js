import { splitTags, toOneLine } from '@treadline/contract/trace-details.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Row from '../../components/Row.js';
import Sheet from '../../components/Sheet.js';
import TextField from '../../components/TextField.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useAppStore, useServices } from '../../context/ServicesContext.js';
import { fieldErrors } from '../traces/field-errors.js';

/** The description and tags that new recordings start with. Only Cancel discards what was typed. */
const DefaultWordsRow = () => {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const settings = useAppStore('preferences', (state) => state.settings);
  const [isOpen, setIsOpen] = useState(false);
  const [typed, setTyped] = useState({});
  const saved = { description: settings.defaultDescription, tags: settings.defaultTags.join(', ') };
  const fields = { ...saved, ...typed };
  const description = toOneLine(fields.description);
  const errors = fieldErrors(t, fields);
  const descriptionError = description === '' ? undefined : errors.description;
  const title = t('settings.privacy.defaultWords');

  const finish = () => {
    setTyped({});
    setIsOpen(false);
  };

  const [handleSave, isSaving] = useBusyAction(async () => {
    await preferences.changeSettings({
      defaultDescription: description,
      defaultTags: splitTags(fields.tags),
    });
    finish();
  });

  return (
    <>
      <Row
        isPlain
        icon="pricetags-outline"
        title={title}
        detail={Object.values(saved).filter(Boolean).join(' · ') || t('settings.privacy.noWords')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        footer={
          <ButtonRow>
            <Button variant="secondary" label={t('common.cancel')} onPress={finish} />
            <Button
              label={t('common.save')}
              disabled={Boolean(descriptionError ?? errors.tags)}
              isBusy={isSaving}
              onPress={handleSave}
            />
          </ButtonRow>
        }
      >
        <AppText variant="secondary">{t('settings.privacy.wordsHint')}</AppText>
        <TextField
          label={t('traces.form.description')}
          value={fields.description}
          error={descriptionError}
          returnKeyType="done"
          onChangeText={(text) => setTyped({ ...typed, description: text })}
        />
        <TextField
          label={t('traces.form.tags')}
          hint={t('traces.form.tagsHint')}
          value={fields.tags}
          error={errors.tags}
          autoCapitalize="none"
          returnKeyType="done"
          onChangeText={(text) => setTyped({ ...typed, tags: text })}
        />
      </Sheet>
    </>
  );
};

export default DefaultWordsRow;
