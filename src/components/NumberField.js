import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../config/theme.js';
import { useFormat, useServices } from '../context/ServicesContext.js';
import { describeError } from '../rules/app-error.js';
import { parseTypedAmount } from '../rules/typed-number.js';
import AppText from './AppText.js';
import FieldNote from './FieldNote.js';
import Slider from './Slider.js';
import Stepper from './Stepper.js';
import TextField from './TextField.js';

const unconverted = (symbol) => ({ symbol, toShown: Number });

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
 * units; `unit` is a symbol, or `format.lengthUnit` for metres shown in the user's units. Few
 * numbers of feet are a whole number of metres, so feet are stepped through and not typed.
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
  const format = useFormat();
  const { appState } = useServices().adapters;
  const [text, setText] = useState(null);
  const [slidValue, setSlidValue] = useState(null);
  const unit = typeof unitOrSymbol === 'string' ? unconverted(unitOrSymbol) : unitOrSymbol;
  const limits = { min, max, symbol: unit.symbol };
  const typed = readTyped(text, limits);
  const current = typed.value ?? slidValue ?? value;
  const valueText = `${format.count(unit.toShown(current))} ${unit.symbol}`;
  const steps = { label, valueText, value: current, min, max, step };

  const report = (next) => {
    if (next !== undefined && next !== value) return onChange(next);
  };

  // Leaving the screen or the app does not blur the field, and what was typed must not be lost.
  const handleLeave = useEffectEvent(() => void report(typed.value));
  useEffect(() => appState.subscribe(() => handleLeave()), [appState]);
  useEffect(() => () => handleLeave(), []);

  const handleText = (nextText) => {
    const next = readTyped(nextText, limits);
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
  const commit = async (next, save = report) => {
    handleText(null);
    setSlidValue(next);
    await save(next);
    setSlidValue((latest) => (latest === next ? null : latest));
  };

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <FieldNote hint={hint} error={typed.error && describeError(t, typed.error)} />
      <View style={styles.controls}>
        <Slider {...steps} onSlide={handleSlide} onChange={commit} style={styles.slider} />
        {unit.toShown(1) === 1 ? (
          <TextField
            label={label}
            isLabelHidden
            isInvalid={Boolean(typed.error)}
            value={text ?? String(current)}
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
        ) : (
          <Stepper {...steps} onChange={(next) => commit(next, onChange)} />
        )}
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
