import {
  MAX_ZONE_NAME_LENGTH,
  ZONE_RADIUS_LIMITS_M,
  zoneFieldsSchema,
} from '@treadline/contract/zone.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import Button from '../../components/Button.js';
import KeyboardScroll from '../../components/KeyboardScroll.js';
import NumberField from '../../components/NumberField.js';
import Screen from '../../components/Screen.js';
import SwitchRow from '../../components/SwitchRow.js';
import TextField from '../../components/TextField.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useDiscardQuestion } from '../../components/use-discard-question.js';
import { column, space } from '../../config/theme.js';
import { useAppStore, useFormat, useServices, useToast } from '../../context/ServicesContext.js';
import { themedStyles } from '../../context/ThemeContext.js';
import { AppError } from '../../rules/app-error.js';
import { useEraseOffer } from './use-erase-offer.js';
import { useKeepDraft } from './use-kept-draft.js';
import { isPlaced, useZoneDraft } from './use-zone-draft.js';
import ZoneContents from './ZoneContents.js';
import ZoneMap from './ZoneMap.js';

const RADIUS_STEP_M = 10;

const coversNewGround = (zone, before) =>
  !before || zone.lat !== before.lat || zone.lon !== before.lon || zone.radiusM > before.radiusM;

const firstFreeName = (t, zones) => {
  for (let number = 1; ; number += 1) {
    const name = t('zones.editor.defaultName', { number });
    if (!zones.some((zone) => zone.name === name)) return name;
  }
};

const ZoneEditorScreen = ({ route: { params = {} } }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { preferences } = useServices();
  const zones = useAppStore('preferences', (state) => state.zones);
  const findZone = (zoneId) => zones.find(({ id }) => id === zoneId);
  const [original] = useState(() => params.kept?.original ?? findZone(params.zoneId));
  const current = findZone(original?.id);
  const [defaultName] = useState(() => original?.name || firstFreeName(t, zones));
  const { draft, camera, isLocating, ...actions } = useZoneDraft(
    params.kept?.draft ?? original,
    params,
  );
  const { offerErase, eraseDialog } = useEraseOffer();
  const [isRadiusValid, setIsRadiusValid] = useState(true);
  const [isSaved, setIsSaved] = useState(false);
  const isNameValid = zoneFieldsSchema.shape.name.safeParse(draft.name).success;

  // A new circle looks protective even before it is touched, so leaving it is a question too.
  const isChanged = original ? !shallow(draft, original) : isPlaced(draft) || draft.name !== '';
  const { discardDialog, leave } = useDiscardQuestion(
    isChanged && !isSaved,
    original
      ? { message: t('zones.discard.changesMessage') }
      : { title: t('zones.discard.newTitle'), message: t('zones.discard.newMessage') },
  );

  useKeepDraft(isChanged && !isSaved ? { original, draft } : null);

  const [handleSave, isSaving] = useBusyAction(async () => {
    if (!isPlaced(draft)) throw new AppError('zones.editor.placeHint');
    if (!isNameValid) throw new AppError('zones.editor.checkName');
    if (!isRadiusValid) throw new AppError('zones.editor.checkRadius');
    Keyboard.dismiss();
    const zone = await preferences.saveZone(
      { ...draft, name: draft.name.trim() || defaultName },
      original,
    );
    setIsSaved(true);
    const hasErased = coversNewGround(zone, original) && (await offerErase([zone]));
    if (!hasErased) toast.show(t('zones.editor.saved'));
    leave();
  });

  return (
    <Screen
      title={original ? t('zones.editor.editTitle') : t('zones.editor.newTitle')}
      scrolls={false}
      footer={<Button label={t('common.save')} isBusy={isSaving} onPress={handleSave} />}
    >
      <ZoneMap
        draft={draft}
        camera={camera}
        isLocating={isLocating}
        onMove={actions.moveTo}
        onMoveToUser={actions.moveToUser}
        style={styles.map}
      />
      <KeyboardScroll alwaysBounceVertical={false} style={styles.card} contentStyle={styles.fields}>
        <TextField
          label={t('zones.editor.name')}
          placeholder={defaultName}
          value={draft.name}
          error={!isNameValid && t('zones.editor.nameTooLong', { limit: MAX_ZONE_NAME_LENGTH })}
          returnKeyType="done"
          onChangeText={(name) => actions.change({ name })}
        />
        <NumberField
          label={t('zones.editor.radius')}
          value={draft.radiusM}
          {...ZONE_RADIUS_LIMITS_M}
          step={RADIUS_STEP_M}
          unit={format.lengthUnit}
          isLive
          onChange={actions.resize}
          onValidityChange={setIsRadiusValid}
        />
        <SwitchRow
          label={t('zones.editor.circle')}
          hint={
            draft.hasPublishingCircle ? t('zones.editor.circleOn') : t('zones.editor.circleOff')
          }
          value={draft.hasPublishingCircle}
          onChange={(hasPublishingCircle) => actions.change({ hasPublishingCircle })}
        />
        {current && !isSaved && <ZoneContents zone={current} />}
      </KeyboardScroll>
      {discardDialog}
      {eraseDialog}
    </Screen>
  );
};

const useStyles = themedStyles((colors) => ({
  map: { flexGrow: 1, flexBasis: '45%' },
  card: { flexGrow: 0, backgroundColor: colors.card },
  fields: { ...column, padding: space.md, gap: space.md },
}));

export default ZoneEditorScreen;
