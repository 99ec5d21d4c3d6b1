import type { Catalog } from '../catalog';

export const settingsMessages = {
  'settings.language': ['Language', 'Idioma'],
  'settings.theme': ['Theme', 'Tema'],
  'settings.notifications': ['Notifications', 'Notificações'],
  'settings.yourData': ['Your data', 'Seus dados'],
  'settings.download': ['Download my data', 'Baixar meus dados'],
  'settings.signOut': ['Sign out', 'Sair'],
  'language.system': ['Device', 'Do aparelho'],
  'language.pt': ['Português', 'Português'],
  'language.en': ['English', 'English'],
  'theme.system': ['Device', 'Do aparelho'],
  'theme.light': ['Light', 'Claro'],
  'theme.dark': ['Dark', 'Escuro'],
  'profile.title': ['Profile', 'Perfil'],
  'profile.edit': ['View and edit profile', 'Ver e editar perfil'],
  'profile.saved': ['Profile saved', 'Perfil salvo'],
  'profile.fixedDetails': ['Set at sign-up', 'Dados do cadastro'],
  'signOut.title': ['Sign out with unsent records?', 'Sair com registros não enviados?'],
  'signOut.body': [
    {
      one: '1 record or draft exists only on this device. Signing out deletes it.',
      other: '%{count} records or drafts exist only on this device. Signing out deletes them.',
    },
    {
      one: '1 registro ou rascunho existe só neste aparelho. Ao sair, ele será apagado.',
      other:
        '%{count} registros ou rascunhos existem só neste aparelho. Ao sair, eles serão apagados.',
    },
  ],
  'signOut.unknownBody': [
    'Another tab may hold unsent records or drafts. Signing out deletes them.',
    'Outra aba pode ter registros ou rascunhos não enviados. Ao sair, eles serão apagados.',
  ],
  'signOut.confirm': ['Delete and sign out', 'Apagar e sair'],
  'reminder.title': ['Daily reminder', 'Lembrete diário'],
  'reminder.description.patient': [
    'A discreet nudge to check in.',
    'Um aviso discreto, uma vez por dia.',
  ],
  'reminder.description.psychologist': [
    'A nudge to look at your patient list.',
    'Um aviso para olhar sua lista de pacientes.',
  ],
  'reminder.body.patient': ['Got a minute for yourself?', 'Tem um minuto para você?'],
  'reminder.body.psychologist': [
    'Time for a look at your list.',
    'Hora de dar uma olhada na sua lista.',
  ],
  'reminder.time': ['Reminder time', 'Horário do lembrete'],
  'reminder.suggestedTimes': ['Suggested times', 'Horários sugeridos'],
  'reminder.invalidTime': ['Enter a time like 20:30', 'Digite um horário como 20:30'],
  'reminder.timeSaved': ['Reminder time set to %{time}', 'Horário do lembrete: %{time}'],
  'reminder.unsupported': [
    'A browser cannot schedule reminders. This setting applies to the phone app.',
    'O navegador não agenda lembretes. Este ajuste vale para o aplicativo no celular.',
  ],
  'reminder.blockedTitle': [
    'Notifications are not allowed',
    'As notificações não estão permitidas',
  ],
  'reminder.blockedBody': [
    'This device will not show your reminder.',
    'Este aparelho não vai mostrar seu lembrete.',
  ],
  'reminder.allow': ['Allow', 'Permitir'],
  'reminder.browserSettings': [
    'Allow notifications in this site’s browser settings.',
    'Permita as notificações nas configurações deste site no navegador.',
  ],
  'reminder.offerTitle': ['Would you like a daily reminder?', 'Quer um lembrete diário?'],
  'reminder.offerBody': [
    'At %{time}. You can change it in Settings.',
    'Às %{time}. Você pode mudar em Ajustes.',
  ],
  'reminder.accept': ['Remind me', 'Quero'],
  'care.title': ['Your psychologist', 'Seu psicólogo(a)'],
  'care.linkedSince': ['Linked since %{date}', 'Vínculo desde %{date}'],
  'care.noLinkTitle': ['No active link', 'Sem vínculo ativo'],
  'care.noLinkBody': [
    'While you have no link, only you can see your check-ins and games.',
    'Enquanto não houver vínculo, só você vê seus check-ins e jogos.',
  ],
  'care.enterCode': ['Enter an invite code', 'Usar código de convite'],
  'care.acceptInvite': ['Accept invitation', 'Aceitar convite'],
  'care.linked': ['Invitation accepted', 'Convite aceito'],
  'care.endLink': ['End link', 'Encerrar vínculo'],
  'care.endLinkTitle': ['End this link?', 'Encerrar este vínculo?'],
  'care.endLinkBody': [
    '%{name} keeps what you have shared so far and sees nothing new. Open activities are cancelled and messages become read-only. Coming back takes a new invite.',
    '%{name} mantém o que você compartilhou até agora e não verá nada novo. As atividades em aberto são canceladas e as mensagens ficam só para leitura. Para voltar, é preciso um novo convite.',
  ],
  'care.emergencyContact': ['Emergency contact', 'Contato de emergência'],
  'care.emergencyContactHint': [
    'Optional. Your psychologist can see it, and it appears on your help screen.',
    'Opcional. Seu psicólogo(a) pode vê-lo, e ele aparece na sua tela de ajuda.',
  ],
  'care.contactName': ['Contact’s name', 'Nome do contato'],
  'care.contactPhone': ['Contact’s phone', 'Telefone do contato'],
  'care.saveContact': ['Save contact', 'Salvar contato'],
  'care.contactSaved': ['Contact saved', 'Contato salvo'],
  'care.removeContact': ['Remove contact', 'Remover contato'],
  'care.removeContactTitle': ['Remove this contact?', 'Remover este contato?'],
  'care.removeContactBody': [
    'Your psychologist will no longer see it.',
    'Seu psicólogo(a) deixará de vê-lo.',
  ],
  'privacy.title': ['Privacy', 'Privacidade'],
  'privacy.subtitle': ['Who sees what', 'Quem vê o quê'],
  'privacy.patients': ['If you are a patient', 'Se você é paciente'],
  'privacy.psychologists': ['If you are a psychologist', 'Se você é psicólogo(a)'],
  'privacy.everyone': ['For everyone', 'Para todos'],
  'privacy.changingPsychologist': [
    'You can end the link at any time. A former psychologist keeps only your time together; a new one sees nothing earlier.',
    'Você pode encerrar o vínculo quando quiser. Quem acompanhava você mantém só aquele período; um novo profissional não vê nada anterior.',
  ],
  'privacy.notes': [
    'No other user can read your clinical notes, including the patient.',
    'Nenhum outro usuário pode ler suas notas clínicas, nem mesmo o paciente.',
  ],
  'privacy.psychologistDetails': [
    'Patients see your name and CRP. We check only the CRP’s format.',
    'Os pacientes veem seu nome e seu CRP. Conferimos apenas o formato do CRP.',
  ],
  'privacy.storage': [
    'Your records are stored on Google Firebase, where those who operate Entretempo have technical access. Messages are not end-to-end encrypted.',
    'Seus registros ficam no Google Firebase, ao qual quem opera o Entretempo tem acesso técnico. As mensagens não têm criptografia de ponta a ponta.',
  ],
  'privacy.device': [
    'A copy stays on your device for offline use, encrypted in the phone app. Signing out removes it, so sign out on shared computers.',
    'Uma cópia fica no seu aparelho para uso sem conexão, criptografada no aplicativo de celular. Ela é apagada ao sair; saia sempre em computadores compartilhados.',
  ],
  'privacy.noClinicalText': [
    'E-mails, notifications and crash reports never contain your entries, notes or messages.',
    'E-mails, notificações e relatórios de falha nunca contêm seus registros, notas ou mensagens.',
  ],
  'privacy.rights': [
    'In Settings you can download your data or delete your account.',
    'Em Ajustes, você pode baixar seus dados ou excluir sua conta.',
  ],
  'deletion.title': ['Delete account', 'Excluir conta'],
  'deletion.subtitle': ['This cannot be undone.', 'Não é possível desfazer.'],
  'deletion.whatHappens': ['What happens', 'O que acontece'],
  'deletion.erased.patient': [
    'Your profile, check-ins, answers, game results and achievements are erased.',
    'Seu perfil, check-ins, respostas, resultados de jogos e conquistas são apagados.',
  ],
  'deletion.erased.psychologist': [
    'Your profile, notes, library, alerts and open invites are erased.',
    'Seu perfil, notas, biblioteca, alertas e convites em aberto são apagados.',
  ],
  'deletion.messages': [
    'Your messages stay in the other person’s thread, shown as from “deleted user”.',
    'Suas mensagens continuam na conversa da outra pessoa, como de “usuário excluído”.',
  ],
  'deletion.kept.patient': [
    'Your psychologist’s own notes stay with them: psychologists must keep records for five years (CFP Resolution 01/2009).',
    'As notas escritas por seu psicólogo(a) ficam com ele(a), que deve guardar registros por cinco anos (Resolução CFP 01/2009).',
  ],
  'deletion.kept.psychologist': [
    'Every link is archived. Your patients keep their own records.',
    'Todos os vínculos são arquivados. Seus pacientes mantêm os próprios registros.',
  ],
  'deletion.keepCopy': ['Keep a copy first', 'Guarde uma cópia antes'],
  'deletion.download.patient': [
    'You can download everything you have recorded.',
    'Você pode baixar tudo o que registrou.',
  ],
  'deletion.download.psychologist': [
    'Download your notes: you must keep records for five years (CFP Resolution 01/2009). For a patient’s check-ins and answers, make their PDF report.',
    'Baixe suas notas: você deve guardar registros por cinco anos (Resolução CFP 01/2009). Para os check-ins e respostas de um paciente, gere o relatório em PDF.',
  ],
  'deletion.start': ['Delete my account', 'Excluir minha conta'],
  'deletion.confirmTitle': ['Delete your account?', 'Excluir sua conta?'],
  'deletion.confirmBody': ['Enter your password to confirm.', 'Digite sua senha para confirmar.'],
  'deletion.confirm': ['Delete permanently', 'Excluir para sempre'],
  'deletion.done': ['Your account was deleted', 'Sua conta foi excluída'],
} satisfies Catalog;
