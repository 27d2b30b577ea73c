import { stayOnScreenDuring } from './app-state.js';

/** Resolves to whether a permission is granted, asking the user only if it is not yet. */
export const askPermission = async (get, request) =>
  (await get()).granted || (await stayOnScreenDuring(request)).granted;
