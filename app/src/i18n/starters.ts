import type { ActivityContent, ItemType, Language } from '@entretempo/domain';
import { pickTranslation, type TranslationPair } from './catalog';

interface StarterSource {
  id: string;
  icon: 'edit-3' | 'sun' | 'calendar' | 'moon' | 'anchor';
  title: TranslationPair;
  instructions: TranslationPair;
  items: [type: ItemType, prompt: TranslationPair, options?: TranslationPair[]][];
}

const STARTERS: StarterSource[] = [
  {
    id: 'thought-record',
    icon: 'edit-3',
    title: ['Thought record', 'Registro de pensamentos'],
    instructions: [
      'Pick a recent moment that stayed with you and look at it slowly. A few words are enough.',
      'Escolha um momento recente que mexeu com você e olhe para ele com calma. Poucas palavras bastam.',
    ],
    items: [
      ['text', ['What happened?', 'O que aconteceu?']],
      ['text', ['What did you tell yourself at the time?', 'O que você disse a si naquela hora?']],
      ['scale', ['How strong was the emotion?', 'Qual foi a força da emoção?']],
      [
        'text',
        [
          'How might someone who cares about you see it?',
          'Como alguém que gosta de você veria a situação?',
        ],
      ],
      ['scale', ['How strong is the emotion now?', 'Qual é a força da emoção agora?']],
    ],
  },
  {
    id: 'three-good-things',
    icon: 'sun',
    title: ['Three good things', 'Três coisas boas'],
    instructions: [
      'At the end of the day, note three things that did you good. Small ones count.',
      'No fim do dia, anote três coisas que fizeram bem a você. As pequenas também valem.',
    ],
    items: [
      ['text', ['The first good thing', 'A primeira coisa boa']],
      ['text', ['The second', 'A segunda']],
      ['text', ['The third, and your part in it', 'A terceira, e qual foi a sua parte nela']],
    ],
  },
  {
    id: 'pleasant-activity',
    icon: 'calendar',
    title: ['Plan something pleasant', 'Planejar algo agradável'],
    instructions: [
      'Choose something simple that fits your week. You do not have to feel like it before you start.',
      'Escolha algo simples que caiba na sua semana. Não é preciso esperar a vontade chegar para começar.',
    ],
    items: [
      [
        'checklist',
        ['What would you like to try?', 'O que você gostaria de tentar?'],
        [
          ['Go for a walk', 'Fazer uma caminhada'],
          ['Talk to someone dear', 'Conversar com alguém querido'],
          ['Cook something I like', 'Cozinhar algo de que gosto'],
          ['Listen to music or read', 'Ouvir música ou ler'],
        ],
      ],
      ['text', ['When and where?', 'Quando e onde?']],
      [
        'text',
        [
          'What could get in the way, and what would help?',
          'O que pode atrapalhar, e o que ajudaria?',
        ],
      ],
      ['scale', ['How doable does the plan feel?', 'O quanto o plano parece possível?']],
    ],
  },
  {
    id: 'sleep-diary',
    icon: 'moon',
    title: ['Sleep diary', 'Diário do sono'],
    instructions: [
      'Answer in the morning, about last night. Rough times are fine.',
      'Responda pela manhã, sobre a noite passada. Horários aproximados servem.',
    ],
    items: [
      [
        'text',
        [
          'When did you lie down, and when did you get up?',
          'A que horas você se deitou e se levantou?',
        ],
      ],
      [
        'checklist',
        ['What was part of your evening?', 'O que fez parte da sua noite?'],
        [
          ['Coffee after mid-afternoon', 'Café depois do meio da tarde'],
          ['A screen in bed', 'Tela na cama'],
          ['A quiet moment before bed', 'Um momento tranquilo antes de deitar'],
          ['Waking in the night', 'Acordar de madrugada'],
        ],
      ],
      ['scale', ['How rested do you feel?', 'O quanto você descansou?']],
    ],
  },
  {
    id: 'grounding',
    icon: 'anchor',
    title: ['Back to the present', 'Voltar ao presente'],
    instructions: [
      'Rest your feet on the floor, breathe at your own pace and notice what is around you. Stop if it feels uncomfortable.',
      'Apoie os pés no chão, respire no seu ritmo e repare no que está ao redor. Pare se ficar desconfortável.',
    ],
    items: [
      ['scale', ['How tense are you before starting?', 'Qual é a sua tensão antes de começar?']],
      [
        'checklist',
        ['Notice, one at a time', 'Repare, um de cada vez'],
        [
          ['Colours and shapes nearby', 'Cores e formas por perto'],
          ['What your hands are touching', 'O que as suas mãos tocam'],
          ['Near and distant sounds', 'Sons próximos e distantes'],
          ['A smell or a taste', 'Um cheiro ou um sabor'],
        ],
      ],
      ['scale', ['How tense are you now?', 'Qual é a sua tensão agora?']],
    ],
  },
];

export function listStarters(
  language: Language,
): (ActivityContent & Pick<StarterSource, 'id' | 'icon'>)[] {
  const translatePair = (pair: TranslationPair): string => pickTranslation(pair, language);
  return STARTERS.map(({ id, icon, title, instructions, items }) => ({
    id,
    icon,
    title: translatePair(title),
    instructions: translatePair(instructions),
    items: items.map(([type, prompt, options = []], index) => ({
      id: `item-${index + 1}`,
      type,
      prompt: translatePair(prompt),
      options: options.map(translatePair),
    })),
  }));
}
