import { UPLOADABLE_VISIBILITIES, VISIBILITIES } from '@treadline/contract/trace-details.js';
import { useTranslation } from 'react-i18next';
import RadioList from './RadioList.js';
import Sheet from './Sheet.js';

export const isRetired = (visibility) => !UPLOADABLE_VISIBILITIES.includes(visibility);
const RETIRED_LAST = [...VISIBILITIES].sort((a, b) => isRetired(a) - isRetired(b));

/** The four visibilities, each with what it exposes. Choosing one closes the sheet. */
const VisibilitySheet = ({ visible, title, hint, error, value, onChange, onClose }) => {
  const { t } = useTranslation();
  const options = RETIRED_LAST.map((visibility) => ({
    value: visibility,
    label: t(`common.visibility.names.${visibility}`),
    detail: t(`common.visibility.exposes.${visibility}`),
    badge: isRetired(visibility) && t('common.visibility.retired'),
  }));

  const handleChange = (visibility) => {
    onChange(visibility);
    onClose();
  };

  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <RadioList
        label={title}
        isLabelHidden
        hint={hint}
        error={error}
        options={options}
        value={value}
        onChange={handleChange}
      />
    </Sheet>
  );
};

export default VisibilitySheet;
