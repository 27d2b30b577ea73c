export default {
  title: 'Ajustes',
  recording: {
    title: 'Grabación',
    method: 'Método de grabación',
    modes: { distance: 'Distancia', time: 'Tiempo' },
    labels: {
      distanceM: 'Distancia entre puntos',
      intervalS: 'Tiempo entre puntos',
      maxAccuracyM: 'Filtro de precisión',
    },
    hints: {
      distanceM: 'Cuanto más corta, mejor sigue las curvas.',
      intervalS: 'Se guardan puntos aunque no te muevas.',
      maxAccuracyM: 'Se descartan las posiciones menos precisas.',
    },
  },
  privacy: {
    title: 'Privacidad y subidas',
    zones_one: '{{count}} zona',
    zones_many: '{{count}} zonas',
    zones_other: '{{count}} zonas',
    noZones: 'Aún no hay. Oculta tu casa o tu trabajo.',
    defaultVisibility: 'Visibilidad por defecto',
    visibilityHint: 'Para las trazas nuevas. Puedes cambiarla en cada una antes de subirla.',
    defaultWords: 'Descripción y etiquetas por defecto',
    noWords: 'Ninguna. Ponlas para subir sin escribir.',
    wordsHint:
      'Las grabaciones nuevas empiezan con ellas. Podrían leerse en OpenStreetMap, así que no nombres lugares privados.',
  },
  display: {
    title: 'Pantalla',
    units: 'Unidades',
    systems: { metric: 'Métrico (km, m)', imperial: 'Imperial (mi, ft)' },
    theme: 'Tema',
    themes: { charcoal: 'Carbón', daylight: 'Luz de día' },
    keepScreenOn: 'No apagar la pantalla',
    keepScreenOnHint: 'Mientras grabas. Gasta más batería.',
  },
  account: {
    title: 'Cuenta y sincronización',
    kind: 'Cuenta de OpenStreetMap',
    endsRecording: 'También se detiene y se guarda la traza que estás grabando.',
    pausesRecording:
      'También se pausa tu traza, que aún es demasiado corta para guardarla. Conserva sus marcadores hasta que vuelvas a iniciar sesión.',
  },
  sync: {
    states: {
      synced: 'Ajustes y zonas al día',
      partly: 'Sincronizado en parte',
      syncing: 'Sincronizando…',
      failed: 'Sin sincronizar',
    },
    last: 'Última vez: {{time}}',
    never: 'Nunca se ha sincronizado en este teléfono',
    waiting_one: '{{count}} cambio espera en este teléfono',
    waiting_many: '{{count}} cambios esperan en este teléfono',
    waiting_other: '{{count}} cambios esperan en este teléfono',
    now: 'Sincronizar ahora',
    localOnly:
      'Algunas zonas o ajustes solo están en este teléfono, porque el servidor ya no los tiene. Un teléfono nuevo no los conocería.',
    resend: 'Volver a sincronizarlos',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Tus trazas, zonas y ajustes se quedan en este teléfono para cuando vuelvas a entrar. Otras cuentas no pueden verlos.',
  },
  erase: {
    action: 'Eliminar mis datos del servidor',
    title: '¿Eliminar tus datos del servidor?',
    message:
      'Se borra todo lo que el servidor de Treadline guarda sobre ti y se cierra tu sesión en todos los dispositivos.',
    kept: 'Tus teléfonos conservan sus trazas, zonas y ajustes. Las trazas subidas siguen en OpenStreetMap.',
  },
  restore: {
    action: 'Usar la copia del servidor',
    title: '¿Usar la copia del servidor?',
    message:
      'Faltarán las zonas y los ajustes que nunca se sincronizaron, así que revisa tus zonas antes de grabar. La copia dañada se guarda aparte.',
    confirm: 'Restaurar',
  },
  about: {
    title: 'Acerca de',
    version: 'Versión {{version}}',
    independence:
      'Treadline es una aplicación independiente. No está afiliada a la Fundación OpenStreetMap, titular de la marca OpenStreetMap, ni cuenta con su respaldo.',
    privacy: 'Tu privacidad',
    everyStyle: 'Todos los estilos',
    topics: {
      phone: 'En este teléfono',
      uploads: 'Al subir una traza',
      server: 'En el servidor de Treadline',
      maps: 'Mapas y trazas cercanas',
      crashes: 'Informes de fallos',
      limits: 'Lo que una zona no oculta',
    },
    facts: {
      phone:
        'Las trazas se quedan aquí hasta que las subes, compartes o exportas. No se graba nada dentro de una zona de exclusión.',
      uploads:
        'La ruta y sus horas pasan por el servidor de Treadline hasta OpenStreetMap y se hacen públicas. Antes se recortan tus zonas y se omiten los marcadores.',
      server:
        'Tu número de usuario de OpenStreetMap, tus sesiones, un registro de cada subida y tus ajustes y zonas, cifrados. Puedes eliminarlo todo en Ajustes.',
      maps: 'El proveedor del mapa ve tu dirección IP y las áreas que miras. Las trazas cercanas se piden por cuadrícula, nunca por tu posición. Al comparar con el mapa se piden a OpenStreetMap las cuadrículas por las que pasa lo que publicarías.',
      crashes:
        'Un fallo puede notificarse a Firebase Crashlytics con tu número de usuario, un ID de instalación y datos del teléfono. No incluye posiciones.',
      limits:
        'Una casa aislada, un camino sin salida, una parada larga a mitad de traza o las trazas que ya subiste.',
    },
  },
  saveFailed:
    'No se ha podido guardar, así que nada ha cambiado. Libera espacio e inténtalo de nuevo.',
  invalid: 'Ese valor no es válido para {{field}}.',
};
