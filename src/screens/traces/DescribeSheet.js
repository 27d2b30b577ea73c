import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Sheet from '../../components/Sheet.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useServices } from '../../context/ServicesContext.js';
import { hasUnseenWords, withoutImportedWords } from '../../rules/import/details.js';
import DescriptionField from './DescriptionField.js';
import { fieldErrors } from './field-errors.js';
import { useRecentDetails } from './use-recent-details.js';

const isUndescribed = ({ description }) => description.trim() === '';

export const needsDescribing = (trace) => isUndescribed(trace) || hasUnseenWords(trace);

const distinct = (values) => [...new Set(values)].filter(Boolean);

const ImportedWords = ({ traces }) => {
  const { t } = useTranslation();
  const descriptions = distinct(traces.map((trace) => trace.description));
  const tags = distinct(traces.flatMap((trace) => trace.tags));
  return (
    <>
      <AppText>{t('library.words.explanation')}</AppText>
      {descriptions.length > 0 && (
        <Card title={t('traces.form.description')}>
          {descriptions.map((description) => (
            <AppText key={description}>{description}</AppText>
          ))}
        </Card>
      )}
      {tags.length > 0 && (
        <Card title={t('traces.form.tags')}>
          <AppText>{tags.join(', ')}</AppText>
        </Card>
      )}
    </>
  );
};

/**
 * The step before an upload of `traces` that need it. It shows the words that came with their
 * files, and asks once for a description for all that have none. Without `canDropWords`, the user
 * changes them in the form behind it.
 */
const DescribeSheet = ({ traces, canDropWords, onDescribed, onClose }) => {
  const { t } = useTranslation();
  const { library } = useServices();
  const recent = useRecentDetails();
  const [description, setDescription] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [keepsImported, setKeepsImported] = useState(true);

  const wordsOf = (trace) => (keepsImported ? trace : withoutImportedWords(trace));
  const unseen = keepsImported ? traces.filter(hasUnseenWords) : [];
  const undescribedCount = traces.map(wordsOf).filter(isUndescribed).length;
  const error = undescribedCount > 0 ? fieldErrors(t, { description }).description : undefined;

  const [handleSubmit, isSaving] = useBusyAction(async () => {
    setWasSubmitted(true);
    if (error) return;
    const described = await library.editEach(traces.filter(needsDescribing), (trace) => {
      const words = wordsOf(trace);
      return {
        description: isUndescribed(words) ? description : words.description,
        tags: words.tags,
        importedWords: [],
      };
    });
    onDescribed(described);
  });

  return (
    <Sheet
      visible
      title={
        unseen.length > 0 || undescribedCount === 0
          ? t('library.words.title')
          : t('upload.faults.required')
      }
      onClose={onClose}
      footer={
        <Button label={t('traces.select.saveAndUpload')} isBusy={isSaving} onPress={handleSubmit} />
      }
    >
      {unseen.length > 0 && (
        <>
          <ImportedWords traces={unseen} />
          <Button
            variant="secondary"
            label={canDropWords ? t('library.words.drop') : t('library.words.change')}
            onPress={canDropWords ? () => setKeepsImported(false) : onClose}
          />
        </>
      )}
      {!keepsImported && <AppText>{t('library.words.dropped')}</AppText>}
      {undescribedCount > 0 && (
        <>
          <AppText>{t('traces.select.undescribed', { count: undescribedCount })}</AppText>
          <DescriptionField
            value={description}
            recent={recent.descriptions}
            error={wasSubmitted ? error : undefined}
            onChange={setDescription}
          />
        </>
      )}
    </Sheet>
  );
};

export default DescribeSheet;
