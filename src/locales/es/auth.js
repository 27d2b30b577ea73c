export default {
  appName: 'Treadline',
  purpose:
    'Graba tus recorridos como trazas GPS y súbelos a OpenStreetMap con un toque. Tus lugares privados siguen siéndolo.',
  batteryNote: 'Usar el GPS en segundo plano mucho tiempo puede gastar mucha batería.',
  signIn: 'Entrar con tu cuenta del mapa',
  logsOutFirst: 'OpenStreetMap te pedirá antes cerrar su sesión, para que puedas elegir la cuenta.',
  ended: {
    title: 'Tu sesión ha terminado',
    message: 'No se ha perdido nada. Vuelve a entrar para ver y subir tus trazas.',
  },
  recording: {
    saved: 'Traza guardada. Inicia sesión para revisarla.',
  },
  cancelled: 'Se ha cancelado el inicio de sesión.',
  denied: 'Acceso denegado. Treadline necesita tu permiso para subir trazas en tu nombre.',
  failed: 'El inicio de sesión no se ha completado. Inténtalo de nuevo.',
  blocked: 'OpenStreetMap no permite iniciar sesión con esta cuenta: {{message}}',
  refused: 'El servidor no ha aceptado este inicio de sesión. Inténtalo de nuevo.',
  unreadable: 'Treadline no ha podido leer la sesión. Desbloquea el teléfono e inténtalo de nuevo.',
  keychainFailed:
    'El almacenamiento seguro no está disponible. Desbloquea el teléfono e inténtalo de nuevo.',
};
