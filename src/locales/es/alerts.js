export default {
  channel: 'Avisos de grabación',
  refused: {
    title: 'Sin notificaciones',
    consequence: 'Permítelas para recibir un aviso si la grabación se detiene.',
  },
  stopped: {
    title: 'La grabación se ha detenido',
    body: 'Treadline no recibe posiciones. Abre la aplicación para continuar.',
  },
  paused: {
    title: 'Tu traza sigue en pausa',
    body: 'Abre Treadline y toca Reanudar antes de salir.',
  },
  trouble: {
    title: 'No se está guardando nada',
    causes: {
      waitingForGps: 'No hay señal GPS desde hace dos minutos. Busca cielo abierto.',
      lowAccuracy: 'El GPS es menos preciso de lo que admite tu filtro. Busca cielo abierto.',
      approximateOnly: 'Permite la ubicación precisa y vuelve a Treadline.',
      locationOff: 'Activa la ubicación y vuelve a Treadline.',
      permissionWithdrawn: 'Permite de nuevo la ubicación y vuelve a Treadline.',
      whileUsingOnly:
        'Vuelve a Treadline para continuar. Solo puede usar la ubicación en pantalla.',
      gpsStopped: 'Vuelve a Treadline: el GPS solo arranca con la aplicación abierta.',
      storageFull: 'El almacenamiento está lleno. Libera espacio y la grabación continuará.',
      storageFailed: 'El almacenamiento no responde. Treadline sigue intentándolo.',
      zonesUnreadable: 'No se pueden leer tus zonas. Desbloquea el teléfono y abre Treadline.',
      appFault: 'Treadline ha tenido un fallo interno. Los puntos anteriores están a salvo.',
    },
  },
};
