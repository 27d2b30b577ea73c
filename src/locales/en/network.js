export default {
  offline: 'No connection',
  timeout: 'The server took too long to answer. Try again.',
  unauthorized: 'Your session has ended. Sign in again.',
  refused: 'The server could not do that (error {{status}}). Try again later.',
  garbled:
    'The reply was not from Treadline’s server. If this Wi-Fi has a login page, open it first.',
  cancelled: 'Cancelled',
};
