export default {
  unreadable:
    'No se han podido leer tus zonas y ajustes. Hasta que se pueda, no se graba ni se sube nada.',
  tooMany: 'Una cuenta puede tener {{limit}} zonas. Elimina una antes.',
};
