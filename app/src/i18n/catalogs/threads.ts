import type { Catalog } from '../catalog';

export const threadMessages = {
  'thread.message': ['Message', 'Mensagem'],
  'thread.send': ['Send', 'Enviar'],
  'thread.you': ['You', 'Você'],
  'thread.encouragement': ['Encouragement', 'Incentivo'],
  'thread.notEmergency': [
    'This is not an emergency channel.',
    'Este não é um canal de emergência.',
  ],
  'thread.offline': [
    'Messages need a connection. Your text is kept.',
    'Mensagens precisam de conexão. Seu texto fica aqui.',
  ],
  'thread.readOnly': [
    'This follow-up has ended, so the thread is read-only.',
    'Este acompanhamento terminou; a conversa fica só para leitura.',
  ],
  'thread.unreadCount': [
    { one: '1 unread', other: '%{count} unread' },
    { one: '1 não lida', other: '%{count} não lidas' },
  ],
  'thread.emptyTitle': ['No messages yet', 'Nenhuma mensagem ainda'],
  'thread.emptyBody': [
    'This thread is between the two of you. Replies may take a while.',
    'Esta conversa é entre vocês dois. As respostas podem demorar.',
  ],
  'thread.earlier': ['Earlier threads', 'Conversas anteriores'],
  'thread.openPatient': ['View patient', 'Ver paciente'],
  'thread.selectTitle': ['Choose a thread', 'Escolha uma conversa'],
  'thread.selectBody': ['The most recent ones come first.', 'As mais recentes aparecem primeiro.'],
  'delivery.sending': ['Sending…', 'Enviando…'],
  'delivery.sent': ['Sent', 'Enviada'],
  'delivery.read': ['Read', 'Lida'],
  'delivery.failed': ['Not sent', 'Não enviada'],
  'suggestion.consistency.label': ['Consistency', 'Constância'],
  'suggestion.consistency.text': [
    'It is good to see you making time for yourself this week.',
    'Que bom ver você reservando um tempo para si nesta semana.',
  ],
  'suggestion.hardDays.label': ['Hard days', 'Dias difíceis'],
  'suggestion.hardDays.text': [
    'Thank you for recording the hard days too. We can talk about them in our next session.',
    'Agradeço por registrar também os dias difíceis. Podemos conversar sobre eles na próxima sessão.',
  ],
  'suggestion.smallSteps.label': ['Small steps', 'Pequenos passos'],
  'suggestion.smallSteps.text': [
    'Small steps count too. Go at your own pace.',
    'Passos pequenos também contam. Vá no seu ritmo.',
  ],
  'suggestion.rest.label': ['Rest', 'Descanso'],
  'suggestion.rest.text': [
    'Resting is part of the process. Be gentle with yourself today.',
    'Descansar faz parte do processo. Seja gentil com você hoje.',
  ],
} satisfies Catalog;
