import { useTranslation } from 'react-i18next';
import Button from './Button.js';
import ButtonRow from './ButtonRow.js';
import Dialog from './Dialog.js';

/** A question with two answers. While `isBusy`, it stays open. */
const ConfirmDialog = ({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onClose,
  ...dialogProps
}) => {
  const { t } = useTranslation();
  return (
    <Dialog
      onClose={isBusy ? undefined : onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            disabled={isBusy}
            onPress={onClose}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
      {...dialogProps}
    />
  );
};

export default ConfirmDialog;
