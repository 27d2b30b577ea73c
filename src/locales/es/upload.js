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
    inProgress:
      'Un intento anterior sigue en camino a OpenStreetMap. Hora para reintentar: {{time}}.',
    outcomeUnknown:
      'OpenStreetMap recibió el archivo sin confirmarlo y puede que siga procesándolo. Reintentar lo busca allí. Hora desde la que se puede reenviar: {{time}}.',
    tooLarge: 'Esta traza es demasiado grande para subirla. Recórtala y reintenta.',
    rateLimited: 'Demasiadas subidas en poco tiempo. Hora para reintentar: {{time}}.',
    osmUnreachable: 'No se pudo contactar con OpenStreetMap. Reintenta en unos minutos.',
    osmUnavailable: 'OpenStreetMap no acepta subidas en este momento. Reintenta más tarde.',
    serverUnavailable: 'El servidor de Treadline no está disponible. Reintenta en unos minutos.',
    unexpectedReply: 'El servidor dio una respuesta inesperada ({{status}}). Reintenta más tarde.',
  },
  steps: {
    waiting: 'Esperando su turno',
    syncing: 'Comprobando tus zonas',
    preparing: 'Preparando el archivo',
    sending: 'Enviando',
    confirming: 'Esperando a OpenStreetMap',
  },
};
