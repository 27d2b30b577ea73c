/** Runs in the page. A read that the app needs to start fails until `window.mendStorage()`. */
export const lockStorage = () => {
  const { getItem } = Storage.prototype;
  window.mendStorage = () => void Object.assign(Storage.prototype, { getItem });
  Storage.prototype.getItem = (key) => {
    if (key.startsWith('treadline.language')) throw new Error('Storage is locked');
    return getItem.call(localStorage, key);
  };
};
