export default {
  published: {
    title: 'Como se publica',
    contents:
      'Un archivo GPX, con tus zonas y tu recorte aplicados como en una subida. No lleva fotos ni notas de voz.',
  },
  editor: {
    title: 'Para mi editor',
    contents:
      'Un zip para JOSM con el GPX, las fotos, las notas de voz y una capa de nodos etiquetados. Descomprímelo antes de abrirlo.',
    warning: 'Incluye tus lugares privados: guárdalo solo para ti.',
  },
  leavesOut: 'Omite {{points}} y {{markers}}.',
  leavesOutNothing: 'No omite puntos ni marcadores.',
  points_one: '{{count, number}} punto',
  points_many: '{{count, number}} puntos',
  points_other: '{{count, number}} puntos',
  markers_one: '{{count, number}} marcador',
  markers_many: '{{count, number}} marcadores',
  markers_other: '{{count, number}} marcadores',
};
