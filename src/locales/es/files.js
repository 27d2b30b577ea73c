export default {
  importGpx: 'Importar GPX',
  cancelled: 'Cancelado.',
  accountChanged: 'Se detuvo porque se cerró la sesión.',
  export: {
    allInCircle:
      'No queda nada que publicar: esta traza está dentro o cerca de tu zona «{{zone}}». Para publicar lo que quede fuera, edita la zona y desactiva su margen extra.',
    allInZone: 'No queda nada que publicar: esta traza está dentro de tu zona «{{zone}}».',
    tooFewPoints:
      'No queda nada que publicar: ningún tramo de esta traza tiene dos puntos seguidos.',
    cannotWrite: 'No se pudo escribir el archivo. Libera espacio e inténtalo de nuevo.',
    cannotShare: 'El teléfono no pudo compartir el archivo. Inténtalo de nuevo.',
  },
  import: {
    cannotRead: 'No se pudo abrir el archivo. Guárdalo en este teléfono e inténtalo de nuevo.',
    empty: 'Este archivo está vacío.',
    notGpx:
      'Este archivo no es GPX. Expórtalo o conviértelo antes a GPX: Treadline lee .gpx, .gpx.gz y zips con ellos.',
    wrongEncoding:
      'Este archivo dice que su texto es {{encoding}}, pero no lo es. Vuelve a exportarlo o corrige la codificación en su primera línea.',
    unknownEncoding:
      'Este archivo está en «{{encoding}}», una codificación que Treadline no conoce. Expórtalo como UTF-8.',
    tooDeep: 'El XML de este archivo supera el límite de {{limit}} niveles anidados.',
    tooLong:
      'Cerca de la línea {{line}}, un texto y sus etiquetas superan el límite de {{limit, number}} caracteres.',
    cutOff:
      'Este archivo está cortado antes de que empiece su traza. Vuelve a exportarlo o descargarlo.',
    malformed: 'Este archivo GPX está dañado: su XML está mal formado cerca de la línea {{line}}.',
    badPosition:
      'El punto de la línea {{line}} no tiene una posición válida («{{value}}»). Necesita lat y lon en grados decimales, como 51.5.',
    badTime:
      'La hora «{{value}}» de la línea {{line}} no es una fecha con hora, como 2026-05-01T08:30:00Z.',
    noTrack:
      'Este archivo no tiene puntos de traza con hora. Las rutas planificadas y los puntos de interés sueltos no pueden ir a OpenStreetMap.',
    noTimes:
      'Ningún punto de este archivo tiene hora, así que no puede ir a OpenStreetMap. Exporta la actividad grabada, no una ruta planificada.',
    madeUpTimes:
      'Las horas de este archivo no pueden ser reales, así que no puede ir a OpenStreetMap. Exporta la actividad grabada, no una ruta planificada.',
    noPositions: 'Los puntos de este archivo están en 0, 0, lo que escribe un GPS sin señal.',
    onePoint: 'Este archivo solo tiene un punto válido con hora. Una traza necesita al menos dos.',
    allInZones: 'Esta traza está dentro de tus zonas de exclusión, así que no se guardó nada.',
    tooManyPoints:
      'Este archivo tiene más de {{limit, number}} puntos, el límite de una traza. Divídelo en archivos más pequeños.',
    tooManyWaypoints:
      'Este archivo tiene más de {{limit, number}} puntos de interés, el límite de una traza.',
    tooManyOutings:
      'Este archivo supera el límite de {{limit, number}} salidas. Divídelo en archivos más pequeños.',
    attachmentTooLarge: 'Una foto o nota de voz supera el límite de {{limit}} MB.',
    tooLarge: 'Este archivo GPX supera el límite de {{limit, number}} GB.',
    tooManyFiles: 'Este zip supera el límite de {{limit, number}} archivos.',
    packedTooTightly:
      'Al descomprimirse, este archivo ocupa más de {{limit}} veces su tamaño y supera el límite. Si confías en él, descomprímelo antes.',
    damagedArchive:
      'Este archivo comprimido está cortado o dañado. Vuelve a exportarlo o descargarlo.',
    encrypted: 'Este zip tiene contraseña. Descomprímelo antes e importa sus archivos GPX.',
    unknownPacking:
      'Treadline no puede leer la compresión de este zip. Descomprímelo antes e importa sus archivos GPX.',
    noGpxInArchive: 'Este zip no contiene archivos GPX.',
    damagedBackup: 'Esta copia de seguridad se modificó o se dañó después de crearse.',
    newerBackup:
      'Esta copia de seguridad es de una versión más reciente de Treadline. Actualiza la aplicación para restaurarla.',
  },
  result: {
    importing: 'Importando',
    reading: 'Leyendo puntos',
    failed: 'No se pudo importar',
    stopped: 'Importación detenida',
    nothingAdded: 'No se añadió nada.',
    left: 'La importación se detuvo al salir. Trazas añadidas: {{number, number}}.',
    nothingNew: 'Nada nuevo',
    imported_one: 'Se importó 1 traza',
    imported_many: 'Se importaron {{count, number}} de trazas',
    imported_other: 'Se importaron {{count, number}} trazas',
    oneTrace: '«{{name}}» se añadió a tus trazas, con {{count, number}} puntos.',
    severalTraces: 'Se añadieron a tus trazas, con {{count, number}} puntos en total.',
    completed_one: 'Se completó 1 traza que tenías solo en parte.',
    completed_many: 'Se completaron {{count, number}} de trazas que tenías solo en parte.',
    completed_other: 'Se completaron {{count, number}} trazas que tenías solo en parte.',
    duplicates_one: '1 traza estaba repetida: este teléfono ya la tenía.',
    duplicates_many: '{{count, number}} de trazas estaban repetidas: este teléfono ya las tenía.',
    duplicates_other: '{{count, number}} trazas estaban repetidas: este teléfono ya las tenía.',
    unread_one:
      'Quedó 1 archivo sin terminar. Importa de nuevo para traer el resto; nada se duplica.',
    unread_many:
      'Quedaron {{count, number}} de archivos sin terminar. Importa de nuevo para traer el resto; nada se duplica.',
    unread_other:
      'Quedaron {{count, number}} archivos sin terminar. Importa de nuevo para traer el resto; nada se duplica.',
    shorterCopies: 'El archivo tiene más puntos que tu copia',
    shorterCopiesHint:
      'Se conservó tu copia. Para tener la del archivo, elimina la tuya e importa de nuevo.',
    leftOut: 'Se omitió',
    counts: {
      inZoneCount: 'Puntos en tus zonas de exclusión',
      untimedCount: 'Puntos sin hora',
      wrongTimeCount: 'Puntos con hora errónea',
      noPositionCount: 'Puntos sin posición',
      spikeCount: 'Puntos muy lejos de la traza',
      noHeightCount: 'Altitudes falsas de 0',
      missingFileCount: 'Fotos y notas de voz que faltan en la copia',
    },
    flawed: 'Importado en parte',
    flaws: {
      cutOff: 'Está cortado. Se conservaron todos los puntos enteros antes del corte.',
      damaged: 'Está dañado cerca de la línea {{line}}. Se conservó el resto.',
      position:
        'Puntos con posición ilegible: {{count, number}}. El primero es «{{value}}», en la línea {{line}}.',
      time: 'Puntos con hora ilegible: {{count, number}}. El primero es «{{value}}», en la línea {{line}}.',
      elevation:
        'Altitudes ilegibles: {{count, number}}. La primera es «{{value}}», en la línea {{line}}.',
    },
    notImported_one: 'No se importó 1 archivo',
    notImported_many: 'No se importaron {{count, number}} de archivos',
    notImported_other: 'No se importaron {{count, number}} archivos',
    showTraces: 'Ver mis trazas',
    showMore: 'Mostrar más',
  },
  backup: {
    title: 'Copia de seguridad',
    purpose:
      'Tus trazas solo se guardan en este teléfono. Expórtalas en un zip de archivos GPX y restáuralo en un teléfono nuevo.',
    warning: {
      title: 'No compartas esta copia',
      message:
        'Está completa: incluye lo que se oculta al subir, como los extremos recortados, los marcadores y los puntos dentro o cerca de tus zonas.',
      confirm: 'Exportar',
    },
    recording: 'La traza que se está grabando no se incluye hasta que la detengas.',
    exportAll: 'Exportar todo',
    restore: 'Restaurar',
    writing: 'Escribiendo la copia',
    cancelled: 'Cancelado. No se hizo ninguna copia.',
    left: 'No se hizo ninguna copia, porque saliste antes de que terminara.',
    nothing: 'Aún no hay trazas que copiar.',
    noneReadable: 'No se pudo leer ninguna de tus trazas, así que no se hizo ninguna copia.',
    leftOut_one: '1 traza no se pudo leer y no está en la copia',
    leftOut_many: '{{count, number}} de trazas no se pudieron leer y no están en la copia',
    leftOut_other: '{{count, number}} trazas no se pudieron leer y no están en la copia',
    done_one: 'La copia contiene 1 traza. Guárdala fuera de este teléfono.',
    done_many: 'La copia contiene {{count, number}} de trazas. Guárdala fuera de este teléfono.',
    done_other: 'La copia contiene {{count, number}} trazas. Guárdala fuera de este teléfono.',
  },
};
