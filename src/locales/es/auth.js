export default {
  cancelled: 'Se ha cancelado el inicio de sesión.',
  denied: 'Acceso denegado. Treadline necesita tu permiso para subir trazas en tu nombre.',
  failed: 'El inicio de sesión no se ha completado. Inténtalo de nuevo.',
  refused: 'El servidor no ha aceptado este inicio de sesión. Inténtalo de nuevo.',
  unreadable: 'Treadline no ha podido leer la sesión. Desbloquea el teléfono e inténtalo de nuevo.',
  keychainFailed:
    'El almacenamiento seguro no está disponible. Desbloquea el teléfono e inténtalo de nuevo.',
};
