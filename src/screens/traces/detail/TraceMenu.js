import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import ButtonRow from '../../../components/ButtonRow.js';
import Icon from '../../../components/Icon.js';
import IconButton from '../../../components/IconButton.js';
import Row from '../../../components/Row.js';
import Sheet from '../../../components/Sheet.js';
import { useAnnouncement } from '../../../components/use-announcement.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import { useServices, useToast } from '../../../context/ServicesContext.js';
import { useColors } from '../../../context/ThemeContext.js';
import KeepOnPhoneSwitch from './KeepOnPhoneSwitch.js';
import OnlineCopyNote from './OnlineCopyNote.js';
import { useRenamePage } from './use-rename-page.js';

/** The rarer actions. Each question is a page of one sheet, since iOS cannot swap two modals. */
const TraceMenu = ({ trace }) => {
  const colors = useColors();
  const { t } = useTranslation();
  const { traces } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [page, setPage] = useState('actions');
  const close = () => setIsOpen(false);
  const rename = useRenamePage(trace, close);
  const isUploading = trace.uploadState === 'uploading';

  const handleOpen = () => {
    setPage('actions');
    setIsOpen(true);
  };

  const handleTrim = () => {
    close();
    navigation.navigate('TraceTrim', { traceId: trace.id });
  };

  // It leaves first: the trace is gone at once, but erasing a long one's points takes a while.
  const [handleDelete] = useBusyAction(async () => {
    close();
    navigation.goBack();
    await traces.remove(trace.id);
    toast.show(t('traces.remove.done'));
  });

  const pages = {
    actions: {
      title: t('traces.detail.menu'),
      children: (
        <>
          <Row
            icon="cut-outline"
            title={t('traces.trim.action')}
            disabled={isUploading}
            onPress={handleTrim}
          />
          <Row
            icon="create-outline"
            title={t('traces.rename.action')}
            onPress={() => setPage('rename')}
          />
          <KeepOnPhoneSwitch trace={trace} />
          <Row
            leading={<Icon name="trash-outline" color={colors.error} />}
            title={t('common.delete')}
            disabled={isUploading}
            onPress={() => setPage('remove')}
          />
        </>
      ),
    },
    rename,
    remove: {
      title: t('traces.remove.title'),
      children: (
        <>
          <AppText>{t('traces.remove.message', { name: trace.name })}</AppText>
          <OnlineCopyNote trace={trace} />
        </>
      ),
      footer: (
        <ButtonRow>
          <Button variant="secondary" label={t('common.cancel')} onPress={close} />
          <Button variant="danger" label={t('common.delete')} onPress={handleDelete} />
        </ButtonRow>
      ),
    },
  };
  // A screen reader names a sheet as it opens, but not the page that takes its place.
  useAnnouncement(isOpen && page !== 'actions' && pages[page].title);

  return (
    <>
      <IconButton icon="ellipsis-vertical" label={t('traces.detail.menu')} onPress={handleOpen} />
      <Sheet visible={isOpen} onClose={close} {...pages[page]} />
    </>
  );
};

export default TraceMenu;
