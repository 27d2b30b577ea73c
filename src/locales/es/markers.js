export default {
  title: 'Marcador',
  drop: 'Marcar',
  saved: 'Marcador guardado',
  savedAs: 'Marcador guardado: {{preset}}',
  titleWithTime: 'Marcador ({{time}})',
  kind: 'Qué hay aquí',
  note: 'Nota',
  noteHint: 'Los marcadores van en los archivos que compartes, nunca en las subidas.',
  remove: {
    title: '¿Eliminar este marcador?',
    message: 'Su nota se elimina con él. El recorrido no cambia.',
    confirm: 'Eliminar marcador',
  },
  presets: {
    gate: 'Portón',
    bench: 'Banco',
    pathJunction: 'Cruce de caminos',
    steps: 'Escaleras',
    bridge: 'Puente',
    crossing: 'Paso de peatones',
    signpost: 'Señal',
    drinkingWater: 'Agua potable',
    busStop: 'Parada de bus',
    surfaceChange: 'Cambio de superficie',
  },
  kinds: { plain: 'Marcador', photo: 'Foto', audio: 'Nota de voz' },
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
