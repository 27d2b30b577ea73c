export default {
  title: 'Trazas cercanas',
  mapLabel: 'Mapa de trazas públicas',
  loading: 'Cargando trazas cercanas…',
  tooLarge: {
    title: 'Acerca el mapa para cargar trazas',
    message: 'Las trazas públicas se cargan en áreas no mayores que una ciudad.',
    action: 'Acercar',
  },
  empty: {
    title: 'Aquí no hay trazas públicas',
    message: 'Mueve el mapa para buscar en otro sitio, o graba tú la primera.',
  },
  summary: {
    title: 'En esta vista',
    complete_one: '{{points}} punto cargado',
    complete_many: 'Cargados los {{points}} de puntos',
    complete_other: 'Cargados los {{points}} puntos',
    loading: 'Cargando… van {{points}} puntos',
    partial: 'Solo los {{points}} puntos más recientes',
    full: 'Solo los {{points}} puntos más recientes. Al acercar el mapa pueden salir otros.',
    loadMore: 'Cargar más',
  },
  partialNotice: 'Solo se muestran las trazas más recientes',
  trace: {
    contributorAndDate: '{{user}} · {{date}}',
    lengthHere: '{{distance}} en esta área',
    points_one: '{{points}} punto en esta área',
    points_many: '{{points}} de puntos en esta área',
    points_other: '{{points}} puntos en esta área',
    open: 'Ver en OpenStreetMap',
    titles: {
      identifiable: 'Traza sin título',
      trackable: 'Traza sin nombre',
      anonymous: 'Puntos anónimos',
    },
    whyNoPage: {
      identifiable: 'OpenStreetMap no ha indicado ninguna página para esta traza.',
      trackable: 'Se compartió sin nombre, así que no tiene página en OpenStreetMap.',
      anonymous: 'Se compartieron sin nombre, hora ni orden, así que no forman una línea.',
    },
  },
  errors: {
    failed: 'Error al cargar las trazas',
    notUpdated: 'Se muestran las trazas cargadas antes',
    busy: 'El servidor está ocupado. Inténtalo dentro de un minuto.',
    osmDown: 'OpenStreetMap no responde. Inténtalo más tarde.',
  },
};
