import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../config/theme.js';
import { describeError } from '../rules/app-error.js';
import { parseTypedAmount } from '../rules/typed-number.js';
import AppText from './AppText.js';
import FieldNote from './FieldNote.js';
import Slider from './Slider.js';
import TextField from './TextField.js';

const unconverted = (symbol) => ({ symbol, toShown: Number, toStored: Number });

const readTyped = (text, limits) => {
  if (text === null) return {};
  try {
    return { value: parseTypedAmount(text, limits) };
  } catch (error) {
    return { error };
  }
};

/**
 * A whole number between limits, typed or slid. `value`, `min`, `max` and `onChange` are in stored
 * units; `unit` is a symbol, or `format.lengthUnit` for metres shown in the user's units.
 *
 * `onChange` gets only valid values: when the user is done or, with `isLive`, at every key and
 * move. A form with a Save button uses `isLive` and `onValidityChange`.
 */
const NumberField = ({
  label,
  hint,
  value,
  min,
  max,
  step,
  unit: unitOrSymbol,
  isLive = false,
  onChange,
  onValidityChange,
}) => {
  const { t } = useTranslation();
  const [text, setText] = useState(null);
  const [slidValue, setSlidValue] = useState(null);
  const unit = typeof unitOrSymbol === 'string' ? unconverted(unitOrSymbol) : unitOrSymbol;
  const typed = readTyped(text, { min, max, unit });
  const shown = unit.toShown(slidValue ?? value);

  const report = (next) => {
    if (next !== undefined && next !== value) return onChange(next);
  };

  // Leaving a screen does not blur its field, and what was typed must not be lost.
  const handleLeave = useEffectEvent(() => void report(typed.value));
  useEffect(() => () => handleLeave(), []);

  const handleText = (nextText) => {
    const next = readTyped(nextText, { min, max, unit });
    setText(nextText);
    onValidityChange?.(!next.error);
    if (isLive) report(next.value);
  };

  const handleSlide = (next) => {
    handleText(null);
    setSlidValue(next);
    if (isLive) report(next);
  };

  // The new value stays on show until it is saved, or the old one would flash back meanwhile.
  const commit = async (next) => {
    handleText(null);
    setSlidValue(next);
    await report(next);
    setSlidValue(null);
  };

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <FieldNote hint={hint} error={typed.error && describeError(t, typed.error)} />
      <View style={styles.controls}>
        <Slider
          label={label}
          valueText={`${shown} ${unit.symbol}`}
          value={typed.value ?? slidValue ?? value}
          min={min}
          max={max}
          step={step}
          onSlide={handleSlide}
          onChange={commit}
          style={styles.slider}
        />
        <TextField
          label={label}
          isLabelHidden
          isInvalid={Boolean(typed.error)}
          value={text ?? String(shown)}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={handleText}
          onBlur={() => typed.value !== undefined && commit(typed.value)}
          trailing={
            <AppText variant="secondary" style={styles.unit}>
              {unit.symbol}
            </AppText>
          }
          style={styles.input}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.xs },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  slider: { flex: 1 },
  input: { width: 128 },
  unit: { marginRight: 12 },
});

export default NumberField;
