import { View } from 'react-native';
import { themedStyles, useColors } from '../../context/ThemeContext.js';
import DockButton from '../../components/DockButton.js';
import { usePlaces } from './use-places.js';

const PlacesBar = ({ view }) => {
  const colors = useColors();
  const styles = useStyles();
  const places = usePlaces(view);
  return (
    <View role="navigation" style={styles.bar}>
      {places.map(({ icon, label, open }) => (
        <DockButton
          key={icon}
          icon={icon}
          label={label}
          color={colors.textSecondary}
          onPress={open}
          style={styles.place}
        />
      ))}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.cardBorder },
  place: { flex: 1, minHeight: 54 },
}));

export default PlacesBar;
