import type {recordsTexts as englishTexts} from '../en/records';

export const recordsTexts: typeof englishTexts = {
  punishment: {
    register: 'Anotar sanción',
    playerNumber: 'Número del jugador',
    deleteDigit: 'Borrar dígito',
    punishedEarlier: 'Ya sancionados',
    nobodyPunished: 'Nadie sancionado en este equipo',
    suspensionSymbol: "2'",
    earlierCount: '%{type}, hasta ahora: %{earlier}',
    overLimit: 'Sobre el límite',
    advice: {
      alreadyDisqualified: 'El n.º %{player} ya está descalificado.',
      thirdSuspensionDisqualifies:
        'Una tercera exclusión descalifica al n.º %{player}.',
      noFurtherPlayerWarning:
        'Sin más amonestaciones al n.º %{player}: al menos 2 min.',
      noFurtherTeamWarning:
        'El equipo ya tiene tres amonestaciones: al menos 2 min.',
      benchDisqualificationNext:
        'Solo una exclusión para el banquillo: sigue descalificación.',
      benchSuspensionNext: 'El banquillo está amonestado: siguen 2 min.',
    },
  },
  log: {
    title: 'Registro de sanciones',
    empty: 'Aún sin sanciones',
  },
  event: {
    goal: 'Gol',
    teamTimeout: 'Tiempo muerto',
    warning: 'Amonestación',
    suspension2: 'Exclusión',
    disqualification: 'Descalificación',
    blueCard: 'Tarjeta azul',
    blueCardDescription: 'Con informe escrito',
    timeline: 'Cronología',
    emptyTimeline: 'Sin goles, sanciones ni tiempos muertos',
    correctionHint: 'Toca para corregir. Mantén para eliminar.',
    add: 'Añadir una anotación',
    addTitle: 'Añadir',
    editTitle: 'Corregir',
    deleteTitle: '¿Eliminar la anotación?',
    type: 'Tipo',
    team: 'Equipo',
    number: 'Número',
    benchNumber: 'El número 0 es el banquillo.',
    time: 'Tiempo',
    minute: 'Minuto',
    second: 'Segundo',
    numberRange: 'Escribe un número del %{min} al %{max}.',
    timeBeforePeriod: 'Este periodo empieza en %{time}.',
    discardTitle: '¿Descartar los cambios?',
    discardMessage: 'Los cambios de esta anotación aún no se han guardado.',
    discard: 'Descartar',
  },
};
