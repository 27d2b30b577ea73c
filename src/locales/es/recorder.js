export default {
  defaultName: 'Traza {{date}}',
  notificationTitle: 'Treadline está usando tu ubicación',
  notificationBody: 'Hay una traza abierta. Toca para verla, pausarla o detenerla.',
  permissionDenied:
    'Treadline necesita acceder a tu ubicación. Permítelo en los ajustes del teléfono.',
  locationOff: 'La ubicación está desactivada. Actívala y vuelve a intentarlo.',
  noPosition: 'Aún no hay posición GPS. Vuelve a intentarlo a cielo abierto.',
  cannotStart:
    'El GPS no se ha iniciado y la traza está en pausa. Toca Reanudar para reintentarlo.',
  batterySettings: 'Excluir Treadline del ahorro de batería',
  losses: {
    title_one: 'Un tramo no se grabó',
    title_many: '{{count}} de tramos no se grabaron',
    title_other: '{{count}} tramos no se grabaron',
    line: '{{length}} ({{time}}): {{cause}}.',
    causes: {
      noSignal: 'el teléfono no dio ninguna posición GPS',
      lowAccuracy: 'la precisión era insuficiente',
      approximateOnly: 'la ubicación era solo aproximada',
      locationOff: 'la ubicación estaba desactivada',
      permissionWithdrawn: 'no había permiso de ubicación',
      whileUsingOnly: 'no había permiso en segundo plano',
      gpsStopped: 'el GPS no pudo arrancar',
    },
  },
  disclosure: {
    title: 'Ubicación y privacidad',
    use: 'Treadline recoge datos de ubicación para grabar tu traza, incluso cuando la app está cerrada o no se usa.',
    limits:
      'Solo lo hace desde Grabar hasta Pausar o Detener. Una traza solo sale de este teléfono cuando la subes o la compartes.',
    policy: 'Política de privacidad',
    accept: 'Continuar',
    decline: 'Ahora no',
  },
};
