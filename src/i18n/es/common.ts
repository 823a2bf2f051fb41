import type { common as english } from '@/i18n/en/common';

export const common: typeof english = {
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  done: 'Listo',
  retry: 'Reintentar',
  undo: 'Deshacer',
  departureTime: 'Hora de salida',
  line: 'Línea {{name}}',
  lines_one: 'Línea {{names}}',
  lines_other: 'Líneas {{names}}',
  stepFree: 'Accesible',
  saveFailed: 'No se ha podido guardar el cambio. Comprueba que queda espacio en el móvil.',
  tabs: { Map: 'Plano', Route: 'Ruta', Nearby: 'Cerca', Search: 'Buscar', Info: 'Info' },
  actions: {
    fromHere: 'Desde aquí',
    toHere: 'Hasta aquí',
    onMap: 'En el plano',
    walkThere: 'Ir a pie',
    navigate: 'Navegar',
  },
  datasetError: {
    title: 'Reinstala o actualiza la aplicación',
    message:
      'Los datos del metro de esta copia de Andén están dañados. Prueba primero a actualizar: así conservas tus favoritas y tus ajustes.',
  },
  unexpectedError: {
    title: 'Algo ha fallado',
    message: 'Andén no ha podido mostrar esta pantalla. Tus favoritas y tus ajustes están a salvo.',
  },
};
