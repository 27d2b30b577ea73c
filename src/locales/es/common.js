export default {
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  dismiss: 'Cerrar aviso',
  done: 'Listo',
  retry: 'Reintentar',
  save: 'Guardar',
  loading: 'Cargando…',
  percent: '{{percent}} %',
  language: 'Idioma',
  languages: { en: 'English', es: 'Español' },
  notices: {
    title: 'Avisos',
    more_one: '1 aviso más',
    more_many: '{{count}} avisos más',
    more_other: '{{count}} avisos más',
  },
  discard: { title: '¿Descartar los cambios?', stay: 'Seguir editando', confirm: 'Descartar' },
  number: {
    invalid: 'Escribe un número, por ejemplo 25.',
    ambiguous:
      '«{{text}}» puede indicar miles o decimales. Escribe {{whole}} o usa menos decimales.',
    outOfRange: 'Escribe un número entre {{min}} y {{max}} {{unit}}.',
    less: '{{label}}: menos',
    more: '{{label}}: más',
  },
  visibility: {
    label: 'Visibilidad',
    retired: 'Retirada',
    names: {
      trackable: 'Rastreable',
      identifiable: 'Identificable',
      public: 'Pública',
      private: 'Privada',
    },
    exposes: {
      trackable: 'Cualquiera puede ver la ruta y sus horas, pero no tu nombre.',
      identifiable:
        'Cualquiera puede ver la ruta, sus horas, descripción y etiquetas, y tu nombre.',
      public: 'Aparece con tu nombre. OpenStreetMap ya no la acepta.',
      private: 'Puntos sueltos, sin nombre ni horas. OpenStreetMap ya no la acepta.',
    },
  },
  startup: {
    title: 'Treadline no ha podido iniciarse',
    dataKept: 'Tus trazas, zonas y ajustes siguen en este teléfono. No se ha borrado nada.',
  },
  crash: {
    title: 'Algo ha salido mal',
    message: 'No se ha podido mostrar esta pantalla.',
    stillRecording: 'La grabación continúa y tu traza está a salvo.',
    dataKept: 'Tus trazas están a salvo en este teléfono.',
    recover: 'Volver al mapa',
  },
};
