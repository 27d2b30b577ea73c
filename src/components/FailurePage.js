import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { column, space } from '../config/theme.js';
import { useColors } from '../context/ThemeContext.js';
import Banner from './Banner.js';
import Button from './Button.js';
import EmptyState from './EmptyState.js';
import KeyboardScroll from './KeyboardScroll.js';

/** Stands in for the whole app when it cannot be shown, so it needs no navigator. */
const FailurePage = ({ title, message, reassurance, actionLabel, onAction }) => {
  const colors = useColors();
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardScroll contentStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          iconColor={colors.error}
          title={title}
          message={message}
        />
        <Banner tone="success" icon="shield-checkmark-outline" message={reassurance} />
      </KeyboardScroll>
      <View style={styles.footer}>
        <Button label={actionLabel} onPress={onAction} />
      </View>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, ...column },
  content: { paddingHorizontal: space.md },
  footer: { padding: space.md },
});

export default FailurePage;
