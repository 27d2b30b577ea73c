export default {
  saveFailed:
    'No se ha podido guardar, así que nada ha cambiado. Libera espacio e inténtalo de nuevo.',
  invalid: 'Ese valor no es válido para {{field}}.',
};
