// The browser entry. One page serves three windows, told apart by their paths.
import '@expo/metro-runtime';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { PATHS } from './browser/paths.js';
import { startPhone } from './browser/start-phone.js';
import { showWorkbench } from './workbench/show-workbench.js';

const WINDOWS = {
  [PATHS.phone]: startPhone,
  // The sign-in popup must not start the app: only one window can hold the database.
  [PATHS.authRedirect]: maybeCompleteAuthSession,
};

const open = WINDOWS[window.location.pathname] ?? showWorkbench;
open();
