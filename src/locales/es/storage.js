export default {
  full: 'El almacenamiento del teléfono está lleno. Libera espacio y vuelve a intentarlo.',
  failed: 'El almacenamiento del teléfono no ha respondido. Vuelve a intentarlo.',
  cannotOpen: 'No se han podido abrir tus trazas. Se han dejado tal como estaban.',
  tooNew: 'Tus trazas se guardaron con un Treadline más reciente. Actualiza la app para abrirlas.',
  traceChanged: 'La traza ha cambiado mientras se leía. Vuelve a intentarlo.',
  traceDamaged: 'En este teléfono faltan puntos de «{{name}}», por lo que no se puede leer.',
  trimTooShort: 'Una traza recortada necesita al menos 2 puntos.',
  unexpected: 'Algo ha salido mal. Vuelve a intentarlo.',
};
