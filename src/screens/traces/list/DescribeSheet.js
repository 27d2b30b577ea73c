import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Sheet from '../../../components/Sheet.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import { useServices } from '../../../context/ServicesContext.js';
import DescriptionField from '../DescriptionField.js';
import { fieldErrors } from '../field-errors.js';
import { useRecentDetails } from '../use-recent-details.js';

/** Asks once for a description, and gives it to every one of the `undescribed` traces. */
const DescribeSheet = ({ visible, undescribed, onDescribed, onClose }) => {
  const { t } = useTranslation();
  const { traces } = useServices();
  const recent = useRecentDetails();
  const [description, setDescription] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const error = fieldErrors(t, { description }).description;

  const [handleSubmit, isSaving] = useBusyAction(async () => {
    setWasSubmitted(true);
    if (error) return;
    await Promise.all(undescribed.map(({ id }) => traces.update(id, { description })));
    onDescribed();
  });

  return (
    <Sheet
      visible={visible}
      title={t('upload.faults.required')}
      onClose={onClose}
      footer={
        <Button label={t('traces.select.saveAndUpload')} isBusy={isSaving} onPress={handleSubmit} />
      }
    >
      <AppText>{t('traces.select.undescribed', { count: undescribed.length })}</AppText>
      <DescriptionField
        value={description}
        recent={recent.descriptions}
        error={wasSubmitted ? error : undefined}
        onChange={setDescription}
      />
    </Sheet>
  );
};

export default DescribeSheet;
