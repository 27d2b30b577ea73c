import { StyleSheet } from 'react-native';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** A quiet control for something to read. */
const TextLink = ({ label, ...touchableProps }) => (
  <Touchable style={styles.link} {...touchableProps}>
    <AppText variant="label" style={styles.label}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', maxWidth: '100%', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});

export default TextLink;
