import { UPLOADABLE_VISIBILITIES, VISIBILITIES } from '@treadline/contract/trace-details.js';
import { useTranslation } from 'react-i18next';
import RadioList from './RadioList.js';

const isRetired = (visibility) => !UPLOADABLE_VISIBILITIES.includes(visibility);
const RETIRED_LAST = [...VISIBILITIES].sort((a, b) => isRetired(a) - isRetired(b));

/** The four visibilities, each with what it exposes. Takes the props of RadioList. */
const VisibilityPicker = ({ label, ...listProps }) => {
  const { t } = useTranslation();
  const options = RETIRED_LAST.map((value) => ({
    value,
    label: t(`common.visibility.names.${value}`),
    detail: t(`common.visibility.exposes.${value}`),
    badge: isRetired(value) && t('common.visibility.retired'),
  }));
  return (
    <RadioList label={label ?? t('common.visibility.label')} options={options} {...listProps} />
  );
};

export default VisibilityPicker;
