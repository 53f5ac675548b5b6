import type {generalTexts as englishTexts} from '../en/general';

export const generalTexts: typeof englishTexts = {
  common: {
    back: 'Atrás',
    cancel: 'Cancelar',
    close: 'Cerrar',
    confirm: 'Confirmar',
    delete: 'Eliminar',
    save: 'Guardar',
    loading: 'Cargando',
    decrease: 'Reducir: %{label}',
    increase: 'Aumentar: %{label}',
  },
  team: {
    home: 'Local',
    away: 'Visitante',
    none: 'Ninguno',
    bench: 'Banquillo',
  },
  color: {
    white: 'Blanco',
    black: 'Negro',
    red: 'Rojo',
    orange: 'Naranja',
    yellow: 'Amarillo',
    green: 'Verde',
    sky: 'Celeste',
    blue: 'Azul',
    purple: 'Morado',
    pink: 'Rosa',
  },
  period: {
    short: 'P%{period}',
    numbered: 'Periodo %{period}',
    firstHalf: '1.ª parte',
    secondHalf: '2.ª parte',
    overtimeHalf: 'Prórroga %{overtime}, %{half}',
  },
  recovery: {
    title: 'No se pudo mostrar esta pantalla',
    message:
      'Tu partido está a salvo y, si el reloj estaba en marcha, sigue contando.',
    continue: 'Continuar el partido',
  },
};
