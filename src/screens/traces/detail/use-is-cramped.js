import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

/** At normal text size, the height that holds the header, a field, the footer and a keyboard. */
const ROOMY_HEIGHT = 640;

/** Whether the keyboard is open and a pinned footer would leave no room for the field. */
export const useIsCramped = () => {
  const { height, fontScale } = useWindowDimensions();
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isKeyboardOpen && height / fontScale < ROOMY_HEIGHT;
};
