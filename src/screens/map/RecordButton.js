import { StyleSheet } from 'react-native';
import Button from '../../components/Button.js';
import { space, textScales } from '../../config/theme.js';
import { useColors } from '../../context/ThemeContext.js';
import { useRecorderSwitch } from './use-recorder-switch.js';

const RecordButton = ({ onStarted }) => {
  const colors = useColors();
  const { disclosure, ...buttonProps } = useRecorderSwitch('record', onStarted);
  return (
    <>
      <Button
        icon="radio-button-on"
        iconColor={colors.record}
        maxTextScale={textScales.bar}
        style={styles.button}
        {...buttonProps}
      />
      {disclosure}
    </>
  );
};

const styles = StyleSheet.create({
  button: { minHeight: 56, margin: space.sm },
});

export default RecordButton;
