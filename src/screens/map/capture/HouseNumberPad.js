import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import IconButton from '../../../components/IconButton.js';
import Touchable from '../../../components/Touchable.js';
import { iconSizes, radii, textScales } from '../../../config/theme.js';
import { themedStyles, useColors } from '../../../context/ThemeContext.js';
import CapturePanel from './CapturePanel.js';
import { useHouseNumbers } from './use-house-numbers.js';

const DIGITS = { rows: ['123', '456', '789'], last: '0', switchIcon: 'text-outline' };
const LETTERS = { rows: ['ABC', 'DEF', 'GH-'], last: '/', switchIcon: 'keypad-outline' };

const Key = ({ face, icon, label = face, onPress }) => {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.key}>
      {icon ? (
        <Icon name={icon} size={iconSizes.bar} />
      ) : (
        <AppText variant="title" maxFontSizeMultiplier={textScales.bar}>
          {face}
        </AppText>
      )}
    </Touchable>
  );
};

const SideButton = ({ side, pad }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onAccent } = useColors();
  const name = t(`markers.sides.${side}`);
  const number = pad.numberFor(side);
  const textProps = {
    color: onAccent,
    isCentered: true,
    maxFontSizeMultiplier: 1,
    style: styles.sideText,
  };
  return (
    <Touchable
      aria-label={number ? `${name} ${number}` : name}
      aria-busy={pad.isSaving}
      disabled={!number}
      onPress={() => pad.save(side)}
      style={styles.side}
    >
      <Icon
        name={side === 'left' ? 'arrow-back' : 'arrow-forward'}
        size={iconSizes.bar}
        color={onAccent}
      />
      <AppText variant="caption" {...textProps}>
        {`${name} `}
      </AppText>
      <AppText variant={number?.length > 3 ? 'strong' : 'figure'} {...textProps}>
        {number ?? ' '}
      </AppText>
    </Touchable>
  );
};

/** Stays open along a street. With nothing typed, Left and Right save the number that they show. */
const HouseNumberPad = ({ onClose, ...street }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const pad = useHouseNumbers(street);
  const [keys, setKeys] = useState(DIGITS);
  const { typed, lastSaved } = pad;

  const handleCharacter = (character) => {
    pad.type(character);
    setKeys(DIGITS);
  };
  const renderKey = (character) => (
    <Key key={character} face={character} onPress={() => handleCharacter(character)} />
  );
  const status = lastSaved?.side
    ? t(`markers.pad.saved.${lastSaved.side}`, { number: lastSaved.houseNumber })
    : t('markers.pad.hint');

  return (
    <CapturePanel
      label={t('markers.houseNumber')}
      message={typed || status}
      variant={typed ? 'figure' : 'strong'}
      actions={
        lastSaved &&
        !typed && (
          <IconButton icon="arrow-undo-outline" label={t('markers.pad.undo')} onPress={pad.undo} />
        )
      }
      onClose={onClose}
    >
      <View style={[styles.row, styles.pad]}>
        <SideButton side="left" pad={pad} />
        <View style={styles.keys}>
          {keys.rows.map((row) => (
            <View key={row} style={styles.row}>
              {[...row].map(renderKey)}
            </View>
          ))}
          <View style={styles.row}>
            <Key
              icon={keys.switchIcon}
              label={keys === DIGITS ? t('markers.pad.letters') : t('markers.pad.digits')}
              onPress={() => setKeys(keys === DIGITS ? LETTERS : DIGITS)}
            />
            {renderKey(keys.last)}
            <Key icon="backspace-outline" label={t('markers.pad.erase')} onPress={pad.erase} />
          </View>
        </View>
        <SideButton side="right" pad={pad} />
      </View>
    </CapturePanel>
  );
};

const useStyles = themedStyles((colors) => ({
  pad: { paddingHorizontal: 8, paddingBottom: 8 },
  row: { flexDirection: 'row', gap: 5 },
  keys: { flex: 1, gap: 5 },
  key: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  side: {
    width: '23%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
  sideText: { maxWidth: '100%', fontWeight: '700' },
}));

export default HouseNumberPad;
