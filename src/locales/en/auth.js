export default {
  appName: 'Treadline',
  purpose:
    'Record your journeys as GPS traces and give them to OpenStreetMap in one tap. Private places stay private.',
  batteryNote: 'Long background GPS use can drain the battery heavily.',
  signIn: 'Sign in with map account',
  logsOutFirst: 'OpenStreetMap will first ask you to log out, so that you can choose the account.',
  ended: {
    title: 'Your session has ended',
    message: 'Nothing is lost. Sign in again to see and upload your traces.',
  },
  recording: {
    saved: 'Trace saved. Sign in to review it.',
  },
  cancelled: 'Sign-in was cancelled.',
  denied: 'Access was denied. Treadline needs your approval to upload traces for you.',
  failed: 'Sign-in did not finish. Try again.',
  blocked: 'OpenStreetMap does not let this account sign in: {{message}}',
  refused: 'The server did not accept this sign-in. Try again.',
  unreadable: 'Treadline could not read who is signed in. Unlock the phone and try again.',
  keychainFailed: 'The phone’s secure storage is not available. Unlock the phone and try again.',
};
