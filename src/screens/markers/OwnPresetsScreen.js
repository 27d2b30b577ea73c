import { MAX_OWN_PRESETS } from '@treadline/contract/own-presets.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import IconButton from '../../components/IconButton.js';
import MarkerIcon from '../../components/markers/MarkerIcon.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import { useSetting } from '../../components/use-setting.js';
import { space } from '../../config/theme.js';
import { writeTags } from '../../rules/survey/tags.js';

const OwnPresetsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { value: presets, onChange } = useSetting('ownPresets');
  const isFull = presets.length >= MAX_OWN_PRESETS;

  const swap = (index, other) =>
    onChange(Object.assign([...presets], { [index]: presets[other], [other]: presets[index] }));

  const renderPreset = ({ id, name, icon, tags }, index) => (
    <Row
      key={id}
      leading={<MarkerIcon name={icon} />}
      title={name}
      detail={writeTags(tags)}
      onPress={() => navigation.navigate('OwnPresetEditor', { presetId: id })}
      action={
        <View style={styles.order}>
          <IconButton
            icon="chevron-up"
            label={t('markers.own.moveUp', { name })}
            disabled={index === 0}
            onPress={() => swap(index, index - 1)}
          />
          <IconButton
            icon="chevron-down"
            label={t('markers.own.moveDown', { name })}
            disabled={index === presets.length - 1}
            onPress={() => swap(index, index + 1)}
          />
        </View>
      }
    />
  );

  return (
    <Screen
      title={t('markers.own.title')}
      contentStyle={styles.list}
      footer={
        isFull ? (
          <AppText variant="secondary">{t('markers.own.full', { limit: MAX_OWN_PRESETS })}</AppText>
        ) : (
          <Button
            icon="add"
            label={t('markers.own.add')}
            onPress={() => navigation.navigate('OwnPresetEditor')}
          />
        )
      }
    >
      {presets.length === 0 ? (
        <EmptyState
          icon="grid-outline"
          title={t('markers.own.emptyTitle')}
          message={t('markers.own.empty')}
        />
      ) : (
        <AppText variant="secondary">{t('markers.own.purpose')}</AppText>
      )}
      {presets.map(renderPreset)}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { gap: space.sm },
  order: { flexDirection: 'row' },
});

export default OwnPresetsScreen;
