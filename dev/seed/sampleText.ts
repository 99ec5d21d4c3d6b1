import type { Emotion, MessageKind, Mood, Role } from '@entretempo/domain';

// Invented sample text. It describes no real person.

export const CHECK_IN_SAMPLES: Record<Mood, { emotions: Emotion[]; notes: string[] }> = {
  1: {
    emotions: ['sadness', 'tiredness', 'loneliness', 'guilt'],
    notes: [
      'Quase não dormi e não consegui ir trabalhar.',
      'Passei o dia na cama, sem vontade de falar com ninguém.',
    ],
  },
  2: {
    emotions: ['anxiety', 'sadness', 'tiredness', 'frustration'],
    notes: [
      'Discussão em casa. Fiquei remoendo a tarde toda.',
      'Aperto no peito antes da reunião.',
      'Acordei de madrugada de novo.',
    ],
  },
  3: {
    emotions: ['tiredness', 'calm', 'anxiety', 'hope'],
    notes: ['Dia comum, muito trabalho.', 'Manhã pesada, mas melhorou à noite.'],
  },
  4: {
    emotions: ['calm', 'gratitude', 'relief', 'motivation'],
    notes: [
      'Caminhei no fim da tarde e fez bem.',
      'Consegui dizer não sem me culpar.',
      'Usei a respiração e funcionou.',
    ],
  },
  5: {
    emotions: ['joy', 'pride', 'love', 'confidence'],
    notes: ['Almoço com a família. Ri muito.', 'Terminei aquele projeto que eu vinha adiando!'],
  },
};

export const SESSION_NOTE_SAMPLES = [
  'Conversamos sobre a autocobrança no trabalho. Combinado: um registro de pensamentos por semana.',
  'Relata sono irregular e uso de tela até tarde. Revisamos a rotina da noite e a rede de apoio.',
  'Trouxe a conversa com a irmã. Conseguiu nomear a raiva e colocar um limite. Retomar na próxima sessão.',
  'Semana mais estável. Praticamos ancoragem em sessão; pretende repetir em casa.',
];

export const ANSWER_SAMPLES = [
  'Uma conversa com uma amiga depois do trabalho.',
  'Percebi que eu estava me cobrando demais.',
  'Consegui parar e respirar antes de responder.',
];

export const CONVERSATION_SAMPLE: [
  sender: Role,
  kind: MessageKind,
  daysAgo: number,
  body: string,
][] = [
  [
    'psychologist',
    'text',
    4,
    'Olá! Deixei uma atividade curta para esta semana. Faça quando puder.',
  ],
  ['patient', 'text', 4, 'Combinado, vou tentar hoje à noite.'],
  [
    'patient',
    'text',
    1,
    'Fiz ontem. Foi mais difícil do que eu pensava, podemos falar disso na sessão?',
  ],
  [
    'psychologist',
    'encouragement',
    1,
    'Claro que podemos. Que bom ver você reservando um tempo para si!',
  ],
];
