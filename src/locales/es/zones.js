export default {
  title: 'Zonas de exclusión',
  purpose:
    'Dentro de una zona la grabación se pausa, y nada de ella se sube ni se comparte. Para añadir una en otro lugar, mantén pulsado el mapa.',
  add: 'Añadir zona donde estoy',
  unnamed: 'Zona sin nombre',
  radiusOf: '{{radius}} de radio',
  circleOff: 'Sin margen extra',
  empty: {
    title: 'Aún no hay zonas de exclusión',
    message:
      'Dentro de una zona la grabación se pausa, así tu casa no sale en el mapa. Añade una donde estás o mantén pulsado el mapa.',
  },
  remove: {
    action: 'Eliminar {{name}}',
    title: '¿Eliminar «{{name}}»?',
    message:
      'Este lugar volverá a grabarse en todos tus dispositivos y ya no se ocultará en lo que subas o compartas.',
  },
  editor: {
    newTitle: 'Nueva zona',
    editTitle: 'Editar zona',
    map: 'Mapa de la zona',
    locating: 'Buscando tu ubicación…',
    placeHint: 'Toca el mapa para situar la zona',
    moveHint: 'Toca el mapa para mover la zona',
    useLocation: 'Mover a mi ubicación',
    useCentre: 'Mover al centro del mapa',
    name: 'Nombre',
    defaultName: 'Zona {{number}}',
    nameTooLong: 'Usa {{limit}} caracteres como máximo.',
    checkName: 'No se ha guardado. Acorta antes el nombre.',
    radius: 'Radio',
    checkRadius: 'No se ha guardado. Corrige antes el radio.',
    circle: 'Margen extra',
    circleOn:
      'Al subir se oculta también el círculo discontinuo. Está descentrado para que tus trazas no señalen el centro.',
    circleOff:
      'Lo que subes llega hasta el borde de la zona. Unas pocas trazas así pueden revelar su centro.',
    saved: 'Zona guardada',
  },
  discard: {
    newTitle: '¿Descartar esta zona?',
    newMessage: 'No está guardada, así que aún no protege este lugar.',
    changesMessage: 'La zona se quedará como estaba.',
  },
  erase: {
    title: '¿Borrar lo que cubre esta zona?',
    points_one: '{{number}} punto',
    points_many: '{{number}} puntos',
    points_other: '{{number}} puntos',
    markers_one: '{{number}} marcador',
    markers_many: '{{number}} marcadores',
    markers_other: '{{number}} marcadores',
    both: '{{points}} y {{markers}}',
    found_one: 'Se ha guardado «{{name}}». Cubre {{things}} de {{number}} traza de este teléfono.',
    found_many:
      'Se ha guardado «{{name}}». Cubre {{things}} de {{number}} trazas de este teléfono.',
    found_other:
      'Se ha guardado «{{name}}». Cubre {{things}} de {{number}} trazas de este teléfono.',
    consequence:
      'En cualquier caso, se omiten de lo que subas o compartas desde ahora. Borrar no se puede deshacer y elimina las trazas que estén enteras dentro.',
    uploaded_one: '{{count}} traza subida cruza esta zona',
    uploaded_many: '{{count}} trazas subidas cruzan esta zona',
    uploaded_other: '{{count}} trazas subidas cruzan esta zona',
    more: '…y {{count}} más',
    showMore: 'Mostrar más',
    removeOnline: 'Las copias subidas se eliminan en openstreetmap.org.',
    keep: 'Conservar',
    confirm: 'Borrar',
    progress: 'Borrando…',
    done: 'Se ha borrado lo guardado dentro de «{{name}}».',
  },
  unreadable:
    'No se han podido leer tus zonas y ajustes. Hasta que se pueda, no se graba ni se sube nada.',
  contents: 'Aún en este teléfono, dentro de la zona: {{things}}.',
  draftUnreadable: 'Treadline no pudo comprobar si había una zona sin guardar.',
  tooMany_one: 'Una cuenta puede tener {{limit}} zonas. Elimina una antes.',
  tooMany_many: 'Una cuenta puede tener {{limit}} zonas. Elimina {{count}} antes.',
  tooMany_other: 'Una cuenta puede tener {{limit}} zonas. Elimina {{count}} antes.',
};
