export default {
  errors: {
    busy: 'OpenStreetMap está saturado. Inténtalo dentro de un minuto.',
    refused: 'OpenStreetMap no ha enviado su mapa. Inténtalo más tarde.',
    nothingToCheck: 'Toda la traza está oculta, así que no hay nada que comparar.',
    changed: 'La traza o tus zonas han cambiado, y la comparación se ha detenido.',
  },
};
