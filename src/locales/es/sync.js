export default {
  zonesNeeded:
    'Tus zonas de exclusión aún no han llegado a este teléfono. Conéctate y vuelve a intentarlo.',
  notArrived: {
    title: 'Tus zonas no han llegado',
    message:
      'Aquí aún faltan las zonas de tus otros dispositivos. Cuando lleguen, se borrará lo grabado dentro de ellas.',
    short: 'Aún no han llegado',
  },
  arrived: 'Tus zonas han llegado y se ha borrado lo grabado dentro de ellas: {{things}}.',
  overLimit_one:
    'Algunas zonas solo están en este teléfono, porque una cuenta sincroniza {{limit}} como máximo. Elimina {{count}} zona para sincronizarlas.',
  overLimit_many:
    'Algunas zonas solo están en este teléfono, porque una cuenta sincroniza {{limit}} como máximo. Elimina {{count}} zonas para sincronizarlas.',
  overLimit_other:
    'Algunas zonas solo están en este teléfono, porque una cuenta sincroniza {{limit}} como máximo. Elimina {{count}} zonas para sincronizarlas.',
  refused_one:
    'El servidor no aceptó {{count}} cambio. Se aplica en este teléfono y se reenvía en cada sincronización.',
  refused_many:
    'El servidor no aceptó {{count}} cambios. Se aplican en este teléfono y se reenvían en cada sincronización.',
  refused_other:
    'El servidor no aceptó {{count}} cambios. Se aplican en este teléfono y se reenvían en cada sincronización.',
  erasure: {
    done: 'Tus datos se han eliminado del servidor.',
    notDone: 'Tus datos del servidor no se eliminaron. Puedes volver a intentarlo en Ajustes.',
    unknown:
      'No hubo respuesta, así que no se sabe si tus datos del servidor se eliminaron. Treadline te avisará cuando lo sepa.',
    unknownForGood:
      'No se sabe si tus datos del servidor se eliminaron. Para asegurarte, inicia sesión y elimínalos de nuevo.',
  },
  hidesLess_one:
    'No se envió nada: una sincronización cambió «{{name}}» y {{count}} punto más sería público. Revisa el mapa y vuelve a intentarlo.',
  hidesLess_many:
    'No se envió nada: una sincronización cambió «{{name}}» y {{count}} puntos más serían públicos. Revisa el mapa y vuelve a intentarlo.',
  hidesLess_other:
    'No se envió nada: una sincronización cambió «{{name}}» y {{count}} puntos más serían públicos. Revisa el mapa y vuelve a intentarlo.',
};
