import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../config/theme.js';

const FocusedFieldContext = createContext(() => {});

/** Returns the function with which a field names its view while focused, and null afterwards. */
export const useKeepInView = () => useContext(FocusedFieldContext);

/** Scrolls, and keeps the focused field and its error in view when the keyboard takes the room. */
const KeyboardScroll = ({ children, contentStyle, ...scrollProps }) => {
  const scroll = useRef(null);
  const content = useRef(null);
  const focusedField = useRef(null);
  const viewport = useRef({ top: 0, height: 0 });

  const keepInView = useCallback((field) => {
    focusedField.current = field;
    field?.measureLayout(content.current, (left, top, width, height) => {
      const neededTop = Math.min(top, top + height + space.sm - viewport.current.height);
      if (neededTop > viewport.current.top) scroll.current?.scrollTo({ y: neededTop });
    });
  }, []);

  const handleLayout = ({ nativeEvent }) => {
    viewport.current.height = nativeEvent.layout.height;
    keepInView(focusedField.current);
  };

  const handleScroll = ({ nativeEvent }) => {
    viewport.current.top = nativeEvent.contentOffset.y;
  };

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      contentContainerStyle={styles.fill}
      onLayout={handleLayout}
      onScroll={handleScroll}
      onContentSizeChange={() => keepInView(focusedField.current)}
      {...scrollProps}
    >
      <View ref={content} collapsable={false} style={[styles.fill, contentStyle]}>
        <FocusedFieldContext value={keepInView}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});

export default KeyboardScroll;
