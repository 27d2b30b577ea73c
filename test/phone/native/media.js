/** The native halves of expo-audio and expo-camera. */
export const createMediaModules = ({ setAppState }) => {
  const granted = new Set();

  const permission = (name) => async () => ({ granted: granted.has(name) });

  // Android pauses the app under its dialog, and resumes it only after giving the answer.
  const request = (name) => async () => {
    const { Platform } = require('react-native');
    setAppState(Platform.OS === 'android' ? 'background' : 'inactive');
    setTimeout(() => setAppState('active'), 10);
    if (media.isAllowed) granted.add(name);
    return permission(name)();
  };

  const install = ({ addExpoModule }) => {
    class Shared extends require('expo-modules-core').EventEmitter {
      isReleased = false;
      release = () => (this.isReleased = true);
      set(fields) {
        if (this.isReleased) throw new Error('Cannot use shared object that was already released');
        Object.assign(media, fields);
      }
    }

    addExpoModule('ExpoCamera', {
      getCameraPermissionsAsync: permission('camera'),
      requestCameraPermissionsAsync: request('camera'),
    });
    addExpoModule('ExpoAudio', {
      getRecordingPermissionsAsync: permission('microphone'),
      requestRecordingPermissionsAsync: request('microphone'),
      setAudioModeAsync: async () => void (media.isRecordOnly = false),
      AudioRecorder: class {},
      AudioStream: class extends Shared {
        start = async () => this.set({ stream: this, isRecordOnly: true });
        stop = () => this.set({ stream: null });
      },
      AudioPlayer: class extends Shared {
        play = () => this.set({ audiblePlayer: media.isRecordOnly ? null : this });
        pause = () => this.set({ audiblePlayer: null });
        remove = () => this.set({});
      },
    });
  };

  const media = {
    install,
    /** What the user answers when asked for a permission. */
    isAllowed: true,
    stream: null,
    audiblePlayer: null,
    isRecordOnly: false,
    hearSecond: () =>
      media.stream.emit('audioStreamBuffer', {
        data: new Int16Array(16_000).fill(900).buffer,
        sampleRate: 16_000,
        channels: 1,
      }),
  };
  return media;
};
