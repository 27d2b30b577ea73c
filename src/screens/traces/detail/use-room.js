import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { NOTES_SHARE_OF_WINDOW } from '../FooterNotes.js';

/** At normal text size, the window's height that holds the header, a keyboard and each of these. */
const HEIGHT_FOR = { fieldAndButton: 640, wholeForm: 740 };

const MAP_SHARE_OF_WINDOW = 0.3;
const MIN_MAP_HEIGHT = 140;

const useIsKeyboardOpen = () => {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
};

/** How Trace Detail shares out its height. What is pinned gives way to large text and a keyboard. */
export const useRoom = () => {
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardOpen = useIsKeyboardOpen();
  // Small text saves no room, since controls keep the size of a thumb.
  const textScale = Math.max(1, fontScale);
  return {
    mapHeight: Math.max(MIN_MAP_HEIGHT, Math.round((height * MAP_SHARE_OF_WINDOW) / textScale)),
    noticeHeight: isKeyboardOpen ? 0 : height * NOTES_SHARE_OF_WINDOW,
    pinsForm: height / textScale >= HEIGHT_FOR.wholeForm,
    hasFooter: !isKeyboardOpen || height / textScale >= HEIGHT_FOR.fieldAndButton,
  };
};
