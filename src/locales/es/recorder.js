export default {
  defaultName: 'Traza {{date}}',
  notificationTitle: 'Treadline está grabando',
  notificationBody: 'Tu recorrido se guarda en este teléfono. Toca para pausar o detener.',
  permissionDenied:
    'Treadline necesita acceder a tu ubicación. Permítelo en los ajustes del teléfono.',
  locationOff: 'La ubicación está desactivada. Actívala y vuelve a intentarlo.',
  noPosition: 'Aún no hay posición GPS. Vuelve a intentarlo a cielo abierto.',
  cannotStart:
    'El GPS no se ha iniciado y la traza está en pausa. Toca Reanudar para reintentarlo.',
  markerNeedsRecording: 'Solo se pueden poner marcadores durante la grabación.',
  markerInZone: 'No se ha guardado el marcador: estás dentro de una zona de exclusión.',
};
