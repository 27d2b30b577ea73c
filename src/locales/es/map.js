export default {
  label: 'Mapa',
  credits: 'Créditos del mapa',
  reloadStyle: 'Volver a cargarlo',
  styleProblems: {
    failed: '{{name}} no se ha cargado, así que el mapa está en blanco.',
    missingKey:
      'Esta versión no tiene clave para {{name}}, así que el mapa está en blanco. Elige otro estilo.',
  },
  styles: {
    title: 'Estilo del mapa',
    missingKey: 'No disponible: esta versión no tiene su clave.',
    names: {
      cartoVector: 'Carto Vector',
      topoVector: 'Topo Vector',
      topoRaster: 'Topo Raster',
      osmRaster: 'OSM Raster',
      openTopo: 'OpenTopoMap',
      protomaps: 'Protomaps',
      transport: 'Transporte',
    },
    details: {
      cartoVector: 'Calles claras y nítidas',
      topoVector: 'Curvas de nivel y senderos',
      topoRaster: 'Relieve sombreado y cobertura del suelo',
      osmRaster: 'El mapa estándar y detallado',
      openTopo: 'Un mapa clásico de senderismo',
      protomaps: 'Claro y despejado',
      transport: 'Trenes, líneas de autobús y paradas',
    },
  },
  tools: { nearby: 'Mostrar trazas cercanas', centre: 'Centrar en mí' },
  places: { Traces: 'Trazas', Nearby: 'Cerca', Zones: 'Zonas', Settings: 'Ajustes' },
  controls: { record: 'Grabar', pause: 'Pausar', resume: 'Reanudar', stop: 'Detener' },
  status: {
    recording: 'Grabando',
    paused: 'En pausa',
    autoPaused: 'En pausa: zona de exclusión',
    idle: 'Grabación detenida',
  },
  dashboard: 'Panel',
  noReading: 'sin lectura',
  figures: {
    distance: 'Distancia',
    time: 'Tiempo',
    speed: 'Velocidad',
    elevation: 'Altitud',
    accuracy: 'Precisión',
    points: 'Puntos',
  },
  problems: {
    waitingForGps: 'Esperando al GPS',
    lowAccuracy: 'Precisión insuficiente',
    approximateOnly: 'Solo ubicación aproximada',
    locationOff: 'La ubicación está desactivada',
    permissionWithdrawn: 'Permiso de ubicación retirado',
    storageFull: 'El almacenamiento está lleno',
    storageFailed: 'No se pueden guardar puntos',
    zonesUnreadable: 'No se pueden leer tus zonas',
  },
  remedies: {
    waitingForGps: 'Aún no se guardan puntos. Busca cielo abierto.',
    lowAccuracy: 'Ahora es de {{accuracy}}; hace falta {{limit}} o mejor.',
    approximateOnly: 'Permite la ubicación precisa para guardar puntos.',
    locationOff: 'Actívala para guardar puntos.',
    permissionWithdrawn: 'Vuelve a darlo para guardar puntos.',
    storageFull: 'Libera espacio y la grabación continuará.',
    storageFailed: 'Los anteriores están a salvo. Treadline sigue intentándolo.',
    zonesUnreadable: 'Para protegerlas, no se guarda nada hasta poder leerlas.',
  },
  openSettings: 'Abrir ajustes',
  access: {
    deniedTitle: 'Acceso a la ubicación denegado',
    denied: 'Treadline lo necesita para grabar.',
    whileUsing:
      'La grabación en segundo plano se detendrá: la ubicación solo se permite mientras usas la app.',
  },
  killed: {
    title: 'La grabación se interrumpió',
    message: 'La app se cerró el {{time}}. Tu traza está a salvo: toca Reanudar para seguir.',
  },
  backgroundGap: {
    title: '{{gap}} sin GPS en segundo plano',
    message:
      'Puede deberse al ahorro de batería. Quita sus límites a Treadline en los ajustes de batería.',
  },
  battery: {
    title: 'Grabar consume batería',
    message:
      'Usar el GPS mucho tiempo en segundo plano puede agotar la batería. Empieza los recorridos largos con carga completa y detén la grabación al llegar.',
    confirm: 'Entendido',
  },
  stop: {
    title: '¿Detener la grabación?',
    message: 'La traza quedará terminada. Podrás revisarla antes de subir nada.',
    confirm: 'Detener y guardar',
    discarded: 'Traza descartada: tenía menos de 2 puntos.',
  },
};
