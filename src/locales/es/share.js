export default {
  published: {
    title: 'Como se publica',
    contents: 'Un GPX que oculta lo mismo que una subida. Sin fotos ni notas de voz.',
  },
  editor: {
    title: 'Para mi editor',
    contents:
      'Un zip para JOSM con la traza, marcadores, fotos y notas de voz. Descomprímelo antes.',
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
