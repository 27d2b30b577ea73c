export default {
  offline: 'Sin conexión',
  timeout: 'El servidor ha tardado demasiado en responder. Inténtalo de nuevo.',
  unauthorized: 'Tu sesión ha terminado. Vuelve a iniciarla.',
  refused: 'El servidor no ha podido hacerlo (error {{status}}). Inténtalo más tarde.',
  garbled:
    'La respuesta no es del servidor de Treadline. Si esta wifi tiene página de acceso, ábrela antes.',
  cancelled: 'Cancelado',
};
