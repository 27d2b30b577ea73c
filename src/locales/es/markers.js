const TOO_SHORT =
  'La grabación tiene menos de 2 puntos. Si la terminas ahora, se descarta y se borran sus {{count}} marcadores, con sus fotos y notas de voz.';

export default {
  kinds: { plain: 'Marcador', photo: 'Foto', audio: 'Nota de voz' },
  capture: { marker: 'Marcar', number: 'Número', voice: 'Voz' },
  saved: { plain: 'Marcador guardado', photo: 'Foto guardada', audio: 'Nota de voz guardada' },
  savedAs: 'Marcador guardado: {{preset}}',
  titleWithTime: 'Marcador ({{time}})',
  which: '¿Qué marcador?',
  here: { title: 'Añadir en este punto', marker: 'Marcador aquí', zone: 'Zona aquí' },
  edit: 'Editar marcador',
  choosePreset: 'Qué hay aquí',
  clearPreset: 'Quitar el tipo',
  search: 'Buscar tipos',
  searchHint: 'Nombre o etiqueta de OSM',
  noMatch: 'Ningún tipo coincide. Escribe una nota o añade un tipo propio.',
  note: 'Nota',
  noteHint: 'Los marcadores van en los archivos que compartes, nunca en las subidas.',
  houseNumber: 'Número de casa',
  sides: { left: 'Izquierda', right: 'Derecha' },
  pad: {
    hint: 'Escribe el número de la casa',
    saved: {
      left: '{{number}} guardado a la izquierda',
      right: '{{number}} guardado a la derecha',
    },
    undo: 'Deshacer',
    letters: 'Letras',
    digits: 'Cifras',
    erase: 'Borrar',
  },
  photo: { take: 'Tomar foto' },
  voice: {
    save: 'Guardar nota de voz',
    level: 'Nivel de sonido',
    play: 'Escuchar nota de voz',
    stopPlaying: 'Dejar de escuchar',
  },
  denied: {
    camera: 'El acceso a la cámara está denegado',
    microphone: 'El acceso al micrófono está denegado',
  },
  deniedMessage: 'Permítelo en los ajustes del teléfono. Tu traza y tus marcadores no cambian.',
  move: {
    action: 'Mover',
    title: 'Mover marcador',
    hint: 'Arrastra el mapa hasta que el alfiler quede en el sitio.',
    confirm: 'Mover aquí',
  },
  remove: {
    title: '¿Eliminar este marcador?',
    message: 'Su nota, su foto y su nota de voz se eliminan con él. El recorrido no cambia.',
    confirm: 'Eliminar marcador',
  },
  tooShort: {
    title: 'Esta traza es demasiado corta',
    message_one:
      'La grabación tiene menos de 2 puntos. Si la terminas ahora, se descarta y se borra su marcador, con su foto o nota de voz.',
    message_many: TOO_SHORT,
    message_other: TOO_SHORT,
    keep: 'Seguir grabando',
    export: 'Exportar marcadores',
    exportHint: 'La exportación es completa: incluye lugares privados.',
    discard: 'Detener y borrar',
  },
  own: {
    title: 'Tus tipos de marcador',
    summary: 'Añade los que te falten',
    purpose:
      'Aparecen tras los recientes, en este orden, y se sincronizan con tus otros teléfonos.',
    emptyTitle: 'Aún no tienes tipos propios',
    empty:
      'Añade lo que anotas a menudo, con sus etiquetas de OpenStreetMap. Se sincronizan con tus otros teléfonos.',
    add: 'Añadir tipo',
    full: 'Tienes el máximo de tipos, {{limit}}. Elimina uno para añadir otro.',
    moveUp: 'Subir {{name}}',
    moveDown: 'Bajar {{name}}',
    newTitle: 'Nuevo tipo',
    editTitle: 'Editar tipo',
    name: 'Nombre',
    tags: 'Etiquetas de OpenStreetMap',
    tagsHint: 'Una por línea, como amenity=public_bookcase',
    icon: 'Icono',
    star: 'Estrella',
    badLine: 'Escribe «{{line}}» como clave=valor, con cada clave una sola vez.',
    errors: {
      name: 'Escribe un nombre de hasta {{name}} caracteres.',
      tags: 'Usa hasta {{tags}} etiquetas, con claves y valores de hasta {{length}} caracteres.',
    },
    removeTitle: '¿Eliminar «{{name}}»?',
    removeMessage: 'Los marcadores que creaste con él conservan su nombre y sus etiquetas.',
  },
  errors: {
    noFreshFix:
      'No se guardó nada: no hay una posición GPS reciente. Reintenta o mantén pulsado el mapa.',
    lowAccuracy:
      'No se guardó nada: la precisión del GPS es muy baja. Reintenta o mantén pulsado el mapa.',
    approximateOnly:
      'No se guardó nada: los marcadores necesitan la ubicación precisa. Permítela en los ajustes del teléfono.',
    inZone: 'No se guardó el marcador: ese punto está dentro de una zona de exclusión.',
    moveIntoZone: 'Un marcador no se puede mover a una zona de exclusión.',
    gone: 'Ese marcador se ha borrado.',
    traceGone: 'No se guardó nada: la traza se ha descartado.',
    tooMany: 'Una traza admite hasta {{limit, number}} marcadores. Detenla y graba otra.',
    cameraFailed: 'La cámara no funcionó. Cierra otras aplicaciones que la usen y reintenta.',
    microphoneFailed: 'El micrófono no funcionó. Termina cualquier llamada y reintenta.',
    tooManyFiles:
      'Un zip admite hasta {{limit, number}} trazas, fotos y notas de voz. Comparte algunas trazas para tu editor, elimínalas y reintenta.',
    notSaved: {
      photo: 'La foto no se guardó. Puede que el teléfono esté lleno: libera espacio y reintenta.',
      audio:
        'La nota de voz no se guardó. Puede que el teléfono esté lleno: libera espacio y reintenta.',
    },
    wrongFormat: {
      photo: 'Una foto debe ser un archivo JPEG.',
      audio: 'Una nota de voz debe ser un archivo WAV.',
    },
  },
};
