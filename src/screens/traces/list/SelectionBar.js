import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button.js';
import ExposedEndsNotice from '../ExposedEndsNotice.js';
import FooterNotes from '../FooterNotes.js';
import DescribeSheet from './DescribeSheet.js';

/** Pinned under the list while traces are being chosen for upload. */
const SelectionBar = ({ selected, protection, onUpload }) => {
  const { t } = useTranslation();
  const [isDescribing, setIsDescribing] = useState(false);
  const undescribed = selected.filter(({ description }) => description.trim() === '');
  const count = selected.length;

  return (
    <>
      {protection.isNeeded && count > 0 && (
        <FooterNotes>
          <ExposedEndsNotice traces={selected} protection={protection} />
        </FooterNotes>
      )}
      <Button
        icon="cloud-upload-outline"
        label={count > 0 ? t('traces.select.upload', { count }) : t('traces.upload.action')}
        disabled={count === 0 || protection.isProtecting}
        onPress={undescribed.length > 0 ? () => setIsDescribing(true) : onUpload}
      />
      <DescribeSheet
        visible={isDescribing}
        undescribed={undescribed}
        onDescribed={onUpload}
        onClose={() => setIsDescribing(false)}
      />
    </>
  );
};

export default SelectionBar;
