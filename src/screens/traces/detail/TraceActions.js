import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.js';
import ConfirmDialog from '../../../components/ConfirmDialog.js';
import Icon from '../../../components/Icon.js';
import ProgressBar from '../../../components/ProgressBar.js';
import Touchable from '../../../components/Touchable.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import Wrap from '../../../components/Wrap.js';
import { iconSizes, radii, space } from '../../../config/theme.js';
import { useServices, useToast } from '../../../context/ServicesContext.js';
import { themedStyles, useColors } from '../../../context/ThemeContext.js';
import OnlineCopyNote from './OnlineCopyNote.js';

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
  const { exporter, traces } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const [writtenFraction, setWrittenFraction] = useState(0);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const sharing = useRef(null);

  // A long trace's share sheet must not open over whatever screen comes next.
  useEffect(() => () => sharing.current?.abort(), []);

  const [handleShare, isSharing] = useBusyAction(async () => {
    setWrittenFraction(0);
    sharing.current = new AbortController();
    const { signal } = sharing.current;
    await exporter.share(trace, { onProgress: setWrittenFraction, signal }).catch((error) => {
      if (!signal.aborted) throw error;
    });
  });

  // It leaves first: the trace is gone at once, but erasing a long one's points takes a while.
  const [handleDelete] = useBusyAction(async () => {
    setIsConfirmingDelete(false);
    navigation.goBack();
    await traces.remove(trace.id);
    toast.show(t('traces.remove.done'));
  });

  const isInUse = isSharing || trace.uploadState === 'uploading';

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
          disabled={isSharing}
          onPress={handleShare}
        />
        <ActionTile
          icon="trash-outline"
          label={t('common.delete')}
          color={colors.error}
          disabled={isInUse}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </Wrap>
      {isSharing && writtenFraction > 0 && writtenFraction < 1 && (
        <ProgressBar label={t('upload.steps.preparing')} fraction={writtenFraction} />
      )}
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
