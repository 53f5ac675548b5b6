import type {helpTexts as englishTexts} from '../en/help';

export const helpTexts: typeof englishTexts = {
  gestures: {
    title: 'Gestos',
    hint: '¿Primera vez? Ver los gestos',
    dismissHint: 'Ocultar este consejo',
    scoreSection: 'Goles y sanciones',
    tapTeam: {
      gesture: 'Toca un equipo',
      effect: 'Anota un gol. Antes del partido elige el color.',
    },
    swipeDown: {
      gesture: 'Desliza hacia abajo',
      effect: 'Quita el último gol de ese equipo.',
    },
    swipeUp: {
      gesture: 'Desliza hacia arriba',
      effect: 'Anota una sanción para ese equipo.',
    },
    holdTeam: {
      gesture: 'Mantén el marcador',
      effect: 'Reinicia el partido. Antes del partido elige quién saca.',
    },
    swipeLeft: {
      gesture: 'Desliza a la izquierda',
      effect: 'Abre el registro de sanciones. A la derecha para volver.',
    },
    tapClock: {
      gesture: 'Toca el reloj',
      effect: 'Lo inicia o lo para.',
    },
    turnWheel: {
      gesture: 'Gira la rueda',
      effect:
        'Ajusta el reloj parado. Mantén arriba o abajo para saltos de 10 segundos.',
    },
    holdClock: {
      gesture: 'Mantén el reloj',
      effect: 'Pasa al siguiente periodo.',
    },
    footer: 'Un toque dudoso no anota nada: el panel tiembla.',
  },
  about: {
    title: 'Acerca de y privacidad',
    version: 'Versión %{version}',
    privacyTitle: 'Privacidad',
    privacySummary: 'Nada sale de este teléfono',
    privacy:
      'La aplicación no recoge datos y no tiene cuenta ni acceso a la red. Los partidos y ajustes se quedan en este teléfono, fuera de sus copias de seguridad, así que al desinstalarla se borran.',
    rules:
      'Los consejos siguen las Reglas de Juego de la IHF del 1 de julio de 2025. Nunca impiden una anotación: tú decides.',
    licenses: 'Licencias de código abierto',
  },
};
