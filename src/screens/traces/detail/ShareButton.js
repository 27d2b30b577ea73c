import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton.js';
import ShareSheet from './ShareSheet.js';

const ShareButton = ({ trace }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('traces.detail.share')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ShareSheet trace={trace} onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default ShareButton;
