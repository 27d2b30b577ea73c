import { useTranslation } from 'react-i18next';
import TextField from '../../components/TextField.js';
import Suggestions from './Suggestions.js';

/** The description, with `recent` ones on offer while it is empty. */
const DescriptionField = ({ value, recent, onChange, ...fieldProps }) => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('traces.form.description')}
        placeholder={t('traces.form.descriptionPlaceholder')}
        value={value}
        returnKeyType="done"
        onChangeText={onChange}
        {...fieldProps}
      />
      {value.trim() === '' && (
        <Suggestions
          label={t('traces.form.recentDescriptions')}
          icon="time-outline"
          values={recent}
          onChoose={onChange}
        />
      )}
    </>
  );
};

export default DescriptionField;
