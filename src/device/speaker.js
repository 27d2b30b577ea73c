import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

/** Plays a file, and resolves to the function that stops it and frees the player. */
const play = async (uri, onEnd) => {
  // Listening leaves iOS's audio session set to record only, in which playback is silent.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  const player = createAudioPlayer({ uri });
  player.addListener('playbackStatusUpdate', ({ didJustFinish }) => didJustFinish && onEnd());
  player.play();
  return () => {
    player.pause();
    player.remove();
    player.release();
  };
};

export const speaker = { play };
