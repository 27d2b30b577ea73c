import { StyleSheet } from 'react-native';
import Card from '../../components/Card.js';
import { space } from '../../config/theme.js';

/** A card with room between its rows and fields. */
const Section = (cardProps) => <Card contentStyle={styles.content} {...cardProps} />;

const styles = StyleSheet.create({
  content: { gap: space.md },
});

export default Section;
