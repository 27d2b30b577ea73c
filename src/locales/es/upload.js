export default {
  faults: {
    required: 'La descripción es obligatoria',
    tooLong_one: 'Sobra {{count}} carácter. OpenStreetMap admite {{max}}.',
    tooLong_many: 'Sobran {{count}} caracteres. OpenStreetMap admite {{max}}.',
    tooLong_other: 'Sobran {{count}} caracteres. OpenStreetMap admite {{max}}.',
    hiddenCharacter:
      'OpenStreetMap rechaza un carácter invisible ({{character}}). Escribe el texto de nuevo.',
    refusedCharacter: 'OpenStreetMap no admite «{{character}}» en una etiqueta.',
    tooMany: 'Usa como máximo {{max}} etiquetas.',
    retired: 'OpenStreetMap ha retirado esta visibilidad. Elige Rastreable o Identificable.',
  },
  errors: {
    missing: 'Esta traza ya no está en este teléfono.',
    notReady: 'Esta traza no se puede subir ahora.',
    interrupted: 'La subida se interrumpió. Reintentar es seguro: nunca crea una segunda copia.',
    sessionEnded: 'Tu sesión había caducado, así que la traza no se subió.',
    zonesUnchecked:
      'No se pudieron sincronizar tus zonas de exclusión, así que no se envió nada. Reintenta en unos minutos.',
    timeout: 'La subida tardó demasiado. Reintentar es seguro: nunca crea una segunda copia.',
    rejected: 'La traza fue rechazada: {{message}}',
    forbidden: 'OpenStreetMap no permite subir trazas con tu cuenta: {{message}}',
    inProgress: 'Un intento anterior sigue en camino a OpenStreetMap.',
    outcomeUnknown: 'OpenStreetMap no dio una respuesta clara, así que puede tener la traza o no.',
    didNotArrive: 'OpenStreetMap no tiene esta traza. Reintenta para enviarla.',
    tooManyPoints:
      'OpenStreetMap admite como máximo {{limit, number}} de puntos por traza, así que no se envió nada. Recórtala y reintenta.',
    tooLarge: 'Esta traza es demasiado grande para subirla. Recórtala y reintenta.',
    rateLimited: 'Demasiadas subidas en poco tiempo.',
    withWait: '{{message}} Hora para reintentar: {{time}}',
    osmUnreachable: 'No se pudo contactar con OpenStreetMap. Reintenta en unos minutos.',
    osmUnavailable: 'OpenStreetMap no acepta subidas en este momento. Reintenta más tarde.',
    serverUnavailable: 'El servidor de Treadline no está disponible. Reintenta en unos minutos.',
    unexpectedReply: 'El servidor dio una respuesta inesperada ({{status}}). Reintenta más tarde.',
  },
  unanswered: 'Puede que esta traza ya esté en línea',
  unconfirmed_one: '{{count}} subida sin confirmar',
  unconfirmed_many: '{{count}} de subidas sin confirmar',
  unconfirmed_other: '{{count}} subidas sin confirmar',
  earlierVersion: {
    title: 'Hay una versión anterior en línea: la traza {{id}}',
    message: 'Un intento anterior sí llegó, así que tus cambios posteriores no se enviaron.',
    remove: 'Eliminarla en OpenStreetMap',
  },
  receipt: {
    title: 'Enviado a OpenStreetMap',
    unansweredTitle: 'Enviado, sin confirmar',
    points: 'Enviados: {{points}}',
    pointsOnMap: 'Enviados: {{points}}, en rojo en el mapa',
    pointsUnknown:
      'Este teléfono no sabe qué puntos se enviaron. El mapa muestra el recorte y las zonas de hoy, que quizá no se aplicaron.',
    hiddenSince:
      'Tu recorte y tus zonas ocultan ahora {{points}} de ellos. Eso no cambia lo enviado.',
    erasedSince: 'Después has borrado {{points}} de ellos, solo de este teléfono.',
    editHint: 'Para cambiar estos datos, edita la traza en el sitio de OpenStreetMap.',
    retryHint:
      'Reintentar lo busca primero. Si no está, envía la traza como está ahora (puntos: {{points}}).',
  },
  onDelete: {
    unanswered: 'Puede que ya esté en línea, o que esta sea tu única copia.',
    processing:
      'Su copia en línea, la traza {{id}}, no se elimina. Aún se está procesando: si eso falla, esta es tu única copia.',
    published: 'Su copia en línea, la traza {{id}}, no se elimina.',
    gone: 'La traza {{id}} ya no está en OpenStreetMap, así que esta puede ser tu única copia.',
  },
  restored: {
    updated_one: '1 traza tomó de la copia un texto, un recorte o una subida más recientes.',
    updated_many:
      '{{count, number}} de trazas tomaron de la copia un texto, un recorte o una subida más recientes.',
    updated_other:
      '{{count, number}} trazas tomaron de la copia un texto, un recorte o una subida más recientes.',
    kept_one:
      '1 traza difiere de la copia: conserva el texto más reciente o el recorte de este teléfono.',
    kept_many:
      '{{count, number}} de trazas difieren de la copia: conservan el texto más reciente o el recorte de este teléfono.',
    kept_other:
      '{{count, number}} trazas difieren de la copia: conservan el texto más reciente o el recorte de este teléfono.',
  },
  steps: {
    waiting: 'Esperando su turno',
    syncing: 'Comprobando tus zonas',
    preparing: 'Preparando el archivo',
    sending: 'Enviando',
    confirming: 'Esperando a OpenStreetMap',
  },
};
