import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import EmptyState from '../../components/EmptyState.js';
import Screen from '../../components/Screen.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { column, space } from '../../config/theme.js';
import { useAppStore, useServices } from '../../context/ServicesContext.js';
import PreferencesUnavailable from '../settings/PreferencesUnavailable.js';
import SyncNotices from '../settings/SyncNotices.js';
import ZoneRow from './ZoneRow.js';

const Introduction = () => {
  const { t } = useTranslation();
  return (
    <View style={styles.introduction}>
      <AppText variant="secondary">{t('zones.purpose')}</AppText>
      <SyncNotices />
    </View>
  );
};

const NoZones = () => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="shield-outline"
      title={t('zones.empty.title')}
      message={t('zones.empty.message')}
    />
  );
};

const ZonesNotArrived = () => {
  const { t } = useTranslation();
  const { sync } = useServices();
  const [handleSync] = useBusyAction(sync.syncNow);
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('sync.notArrived.title')}
      message={t('sync.notArrived.message')}
      actionLabel={t('settings.sync.now')}
      onAction={handleSync}
    />
  );
};

const ZonesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const { isLoaded, haveZonesArrived, zones } = useAppStore('preferences');
  // The name outlasts the question, so that the dialog keeps its title while it fades.
  const [deletion, setDeletion] = useState({ isAsking: false, id: null, name: '' });
  const closeDialog = () => setDeletion({ ...deletion, isAsking: false });

  const [handleDelete, isDeleting] = useBusyAction(async () => {
    await preferences.deleteZone(deletion.id);
    closeDialog();
  });

  const renderZone = ({ item: zone }) => {
    const name = zone.name || t('zones.unnamed');
    return (
      <ZoneRow
        zone={zone}
        name={name}
        onEdit={() => navigation.navigate('ZoneEditor', { zoneId: zone.id })}
        onDelete={() => setDeletion({ isAsking: true, id: zone.id, name })}
      />
    );
  };

  if (!isLoaded) {
    return (
      <Screen title={t('zones.title')}>
        <PreferencesUnavailable />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('zones.title')}
      scrolls={false}
      footer={
        <Button
          icon="add"
          label={t('zones.add')}
          onPress={() => navigation.navigate('ZoneEditor')}
        />
      }
    >
      <FlatList
        data={zones}
        renderItem={renderZone}
        tabIndex={0}
        contentContainerStyle={styles.list}
        ListHeaderComponent={zones.length > 0 ? Introduction : null}
        ListEmptyComponent={haveZonesArrived ? NoZones : ZonesNotArrived}
      />
      <ConfirmDialog
        visible={deletion.isAsking}
        title={t('zones.remove.title', { name: deletion.name })}
        message={t('zones.remove.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        isBusy={isDeleting}
        onConfirm={handleDelete}
        onClose={closeDialog}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { ...column, flexGrow: 1, gap: space.sm, padding: space.md },
  introduction: { gap: space.sm, paddingBottom: space.xs },
});

export default ZonesScreen;
