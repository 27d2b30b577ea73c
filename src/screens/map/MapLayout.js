import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenToastHost } from '../../components/ToastHost.js';
import { column, radii, shadows, sizes, space } from '../../config/theme.js';
import { themedStyles } from '../../context/ThemeContext.js';

const TOOL_PITCH = 48 + space.sm;

/**
 * Places the Map's controls over the map. They share one column, so none can cover another: when
 * room runs out, the banner and the dashboard scroll. `children` fill the dock at the bottom.
 */
const MapLayout = ({
  notices,
  note,
  menu,
  tools,
  credit,
  centreButton,
  prompt,
  onDockHeight,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A covered screen has no size, which is no reason to move the camera.
  const handleDockLayout = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && onDockHeight(Math.round(layout.height));
  return (
    <View style={styles.layout}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <View style={[styles.open, { minHeight: space.sm + (menu ? 4 : 3) * TOOL_PITCH }]}>
        <View style={styles.left}>
          <View style={styles.notices}>{notices}</View>
          <ScreenToastHost />
          {note}
          {credit}
        </View>
        <View style={styles.right}>
          {menu}
          {tools}
          <View style={styles.centreButton}>{centreButton}</View>
        </View>
      </View>
      {prompt && <View style={styles.prompt}>{prompt}</View>}
      <View
        testID="dock"
        onLayout={handleDockLayout}
        style={[styles.dock, { paddingBottom: insets.bottom }]}
      >
        {children}
      </View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  layout: { flex: 1, pointerEvents: 'box-none' },
  // The clock and battery are drawn in white, and most maps are light.
  statusBar: { backgroundColor: colors.statusBarShade },
  open: {
    flex: 1,
    flexDirection: 'row',
    gap: space.sm,
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  left: {
    flex: 1,
    alignItems: 'flex-start',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  notices: { flex: 1, width: '100%', maxWidth: sizes.dialog, pointerEvents: 'box-none' },
  right: { gap: space.sm, pointerEvents: 'box-none' },
  centreButton: { marginTop: 'auto' },
  prompt: { ...column, paddingHorizontal: space.sm, paddingBottom: space.sm },
  dock: {
    ...column,
    ...shadows.floating,
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
}));

export default MapLayout;
