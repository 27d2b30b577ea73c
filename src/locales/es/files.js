export default {
  importGpx: 'Importar GPX',
  cancelled: 'Cancelado.',
  accountChanged: 'Se detuvo porque se cerró la sesión.',
  export: {
    allInCircle:
      'No queda nada que publicar: esta traza está dentro o cerca de tu zona «{{zone}}». Para publicar lo que quede fuera, edita la zona y desactiva su círculo de publicación.',
    allInZone: 'No queda nada que publicar: esta traza está dentro de tu zona «{{zone}}».',
    tooFewPoints:
      'No queda nada que publicar: ningún tramo de esta traza tiene dos puntos seguidos.',
    needsSync:
      'Este teléfono aún no ha descargado tus zonas de exclusión. Conéctate a internet y vuelve a compartir.',
    cannotWrite: 'No se pudo escribir el archivo. Libera espacio e inténtalo de nuevo.',
    cannotShare: 'El teléfono no pudo compartir el archivo. Inténtalo de nuevo.',
  },
  import: {
    cannotRead: 'No se pudo abrir el archivo. Guárdalo en este teléfono e inténtalo de nuevo.',
    empty: 'Este archivo está vacío.',
    notGpx: 'Este archivo no es GPX. Elige un archivo .gpx, .gpx.gz o .zip.',
    notUtf8:
      'Este archivo no es GPX en texto UTF-8. Si es un archivo GPX, guárdalo como UTF-8 e inténtalo de nuevo.',
    cutOff:
      'Este archivo está cortado: termina antes que su GPX. Vuelve a exportarlo o descargarlo.',
    malformed: 'Este archivo GPX está dañado: su XML está mal formado cerca de la línea {{line}}.',
    badPosition:
      'El punto de la línea {{line}} no tiene una posición válida («{{value}}»). Necesita lat y lon en grados decimales, como 51.5.',
    badElevation:
      'La altitud «{{value}}» de la línea {{line}} no es un número simple de metros, como 1250.5.',
    badTime:
      'La hora «{{value}}» de la línea {{line}} no es una fecha con hora, como 2026-05-01T08:30:00Z.',
    noTrack:
      'Este archivo no tiene puntos de traza con hora. Las rutas planificadas y los puntos de interés sueltos no pueden ir a OpenStreetMap.',
    noTimes:
      'Ningún punto de este archivo tiene hora, así que no puede ir a OpenStreetMap. Exporta la actividad grabada, no una ruta planificada.',
    onePoint: 'Este archivo solo tiene un punto con hora. Una traza necesita al menos dos.',
    allInZones: 'Esta traza está dentro de tus zonas de exclusión, así que no se guardó nada.',
    tooManyPoints:
      'Este archivo tiene más de {{limit, number}} puntos, el límite de una traza. Divídelo en archivos más pequeños.',
    tooManyWaypoints:
      'Este archivo tiene más de {{limit, number}} puntos de interés, el límite de una traza.',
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
    nothingNew: 'Ya se había importado',
    imported_one: 'Se importó 1 traza',
    imported_many: 'Se importaron {{count, number}} de trazas',
    imported_other: 'Se importaron {{count, number}} trazas',
    oneTrace: '«{{name}}» ya está en tus trazas, con {{count, number}} puntos.',
    severalTraces: 'Ya están en tus trazas, con {{count, number}} puntos en total.',
    duplicates_one: '1 traza ya está en este teléfono, así que no se añadió de nuevo.',
    duplicates_many:
      '{{count, number}} de trazas ya están en este teléfono, así que no se añadieron de nuevo.',
    duplicates_other:
      '{{count, number}} trazas ya están en este teléfono, así que no se añadieron de nuevo.',
    untimed_one: 'Se omitió 1 punto sin hora. OpenStreetMap solo acepta puntos con hora.',
    untimed_many:
      'Se omitieron {{count, number}} de puntos sin hora. OpenStreetMap solo acepta puntos con hora.',
    untimed_other:
      'Se omitieron {{count, number}} puntos sin hora. OpenStreetMap solo acepta puntos con hora.',
    inZones_one: 'Se omitió 1 punto dentro de tus zonas de exclusión.',
    inZones_many: 'Se omitieron {{count, number}} de puntos dentro de tus zonas de exclusión.',
    inZones_other: 'Se omitieron {{count, number}} puntos dentro de tus zonas de exclusión.',
    fileFailed: 'No se importó {{name}}',
    moreFailed_one: 'No se importó 1 archivo más.',
    moreFailed_many: 'No se importaron {{count, number}} de archivos más.',
    moreFailed_other: 'No se importaron {{count, number}} archivos más.',
  },
  backup: {
    title: 'Copia de seguridad',
    purpose:
      'Tus trazas solo se guardan en este teléfono. Expórtalas en un zip de archivos GPX y restáuralo en un teléfono nuevo.',
    uncut:
      'La copia va sin recortar: incluye los extremos recortados, los marcadores y todos los puntos guardados dentro o cerca de tus zonas. No la compartas con nadie.',
    recording: 'La traza que se está grabando no se incluye hasta que la detengas.',
    exportAll: 'Exportar todo',
    restore: 'Restaurar',
    writing: 'Escribiendo la copia',
    nothing: 'Aún no hay trazas que copiar.',
    done_one: 'La copia contiene 1 traza. Guárdala fuera de este teléfono.',
    done_many: 'La copia contiene {{count, number}} de trazas. Guárdala fuera de este teléfono.',
    done_other: 'La copia contiene {{count, number}} trazas. Guárdala fuera de este teléfono.',
  },
};
