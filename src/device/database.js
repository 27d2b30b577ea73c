import { openDatabaseAsync } from 'expo-sqlite';

// Without a connection of its own, a second wrapper shares the native handle, and Android closes
// that handle when either wrapper is collected (expo/expo#48999).
export const openDatabase = () => openDatabaseAsync('treadline.db', { useNewConnection: true });
