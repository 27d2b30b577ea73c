import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.js';
import ConfirmDialog from '../../../components/ConfirmDialog.js';
import Icon from '../../../components/Icon.js';
import Touchable from '../../../components/Touchable.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import Wrap from '../../../components/Wrap.js';
import { iconSizes, radii, space } from '../../../config/theme.js';
import { useServices, useToast } from '../../../context/ServicesContext.js';
import { themedStyles, useColors } from '../../../context/ThemeContext.js';
import OnlineCopyNote from './OnlineCopyNote.js';
import ShareSheet from './ShareSheet.js';

const ActionTile = ({ icon, label, color, ...touchableProps }) => {
  const styles = useStyles();
  return (
    <Touchable style={styles.tile} {...touchableProps}>
      <Icon name={icon} size={iconSizes.bar} color={color} />
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
};

const TraceActions = ({ trace }) => {
  const colors = useColors();
  const { t } = useTranslation();
  const { traces } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const [isSharing, setIsSharing] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  // It leaves first: the trace is gone at once, but erasing a long one's points takes a while.
  const [handleDelete] = useBusyAction(async () => {
    setIsConfirmingDelete(false);
    navigation.goBack();
    await traces.remove(trace.id);
    toast.show(t('traces.remove.done'));
  });

  const isInUse = trace.uploadState === 'uploading';

  return (
    <>
      <Wrap>
        <ActionTile
          icon="cut-outline"
          label={t('traces.trim.action')}
          disabled={isInUse}
          onPress={() => navigation.navigate('TraceTrim', { traceId: trace.id })}
        />
        <ActionTile
          icon="share-outline"
          label={t('traces.detail.share')}
          onPress={() => setIsSharing(true)}
        />
        <ActionTile
          icon="trash-outline"
          label={t('common.delete')}
          color={colors.error}
          disabled={isInUse}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </Wrap>
      {isSharing && <ShareSheet trace={trace} onClose={() => setIsSharing(false)} />}
      <ConfirmDialog
        isDestructive
        visible={isConfirmingDelete}
        title={t('traces.remove.title')}
        message={t('traces.remove.message', { name: trace.name })}
        confirmLabel={t('common.delete')}
        onConfirm={handleDelete}
        onClose={() => setIsConfirmingDelete(false)}
      >
        <OnlineCopyNote trace={trace} />
      </ConfirmDialog>
    </>
  );
};

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: 2,
    padding: space.sm,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));

export default TraceActions;
