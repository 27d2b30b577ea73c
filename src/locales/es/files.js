export default {
  export: {
    allInCircle:
      'No queda nada que publicar: esta traza está dentro o cerca de tu zona «{{zone}}». Para publicar la parte que queda fuera, edita la zona y desactiva su círculo de publicación.',
    allInZone: 'No queda nada que publicar: esta traza está dentro de tu zona «{{zone}}».',
    tooFewPoints:
      'No queda nada que publicar: ningún tramo de esta traza tiene dos puntos seguidos.',
    needsSync:
      'Este teléfono aún no ha descargado tus zonas de exclusión. Conéctate a internet y vuelve a compartir.',
    traceChanged: 'Una traza cambió mientras se escribía su archivo. Inténtalo de nuevo.',
  },
};
