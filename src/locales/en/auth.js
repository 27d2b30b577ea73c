export default {
  cancelled: 'Sign-in was cancelled.',
  denied: 'Access was denied. Treadline needs your approval to upload traces for you.',
  failed: 'Sign-in did not finish. Try again.',
  refused: 'The server did not accept this sign-in. Try again.',
  unreadable: 'Treadline could not read who is signed in. Unlock the phone and try again.',
  keychainFailed: 'The phone’s secure storage is not available. Unlock the phone and try again.',
};
