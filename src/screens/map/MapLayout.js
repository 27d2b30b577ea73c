import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, radii, shadows, sizes, space } from '../../config/theme.js';
import { themedStyles } from '../../context/ThemeContext.js';

const TOOL_PITCH = 48 + space.sm;

/**
 * Places the Map's controls over the map. They share one column, so none can cover another: when
 * room runs out, the notices and the dashboard scroll. `children` fill the dock at the bottom.
 */
const MapLayout = ({
  notices,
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
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.noticeScroll}
            contentContainerStyle={styles.notices}
          >
            {notices}
          </ScrollView>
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
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  noticeScroll: { flexGrow: 0, width: '100%', maxWidth: sizes.dialog, borderRadius: radii.row },
  notices: { gap: space.xs },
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
