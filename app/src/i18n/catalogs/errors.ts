import type { Catalog } from '../catalog';

export const errorMessages = {
  'error.unreachable': ['Cannot connect', 'Não foi possível conectar'],
  'errorHint.unreachable': [
    'Check your connection. What you typed is still here.',
    'Confira sua conexão. O que você digitou continua aqui.',
  ],
  'error.unexpected': ['Something went wrong', 'Algo deu errado'],
  'errorHint.unexpected': ['Please try again in a moment.', 'Tente de novo em instantes.'],
  'error.not_allowed': ['Not allowed', 'Acesso não permitido'],
  'errorHint.not_allowed': [
    'Your account does not have access to this.',
    'Sua conta não tem acesso a este conteúdo.',
  ],
  'error.session_expired': ['You have been signed out', 'Seu acesso foi encerrado'],
  'errorHint.session_expired': ['Sign in again to continue.', 'Entre de novo para continuar.'],
  'error.invalid_input': ['Some details were not accepted', 'Alguns dados não foram aceitos'],
  'errorHint.invalid_input': [
    'Check what you entered and try again.',
    'Revise o que você preencheu e tente de novo.',
  ],
  'error.rate_limited': ['Too many attempts', 'Muitas tentativas'],
  'errorHint.rate_limited': ['Please try again later.', 'Tente de novo mais tarde.'],
  'error.storage_failed': [
    'Could not save on this device',
    'Não foi possível salvar neste aparelho',
  ],
  'errorHint.storage_failed': ['Free some space and save again.', 'Libere espaço e salve de novo.'],
  'error.wrong_credentials': ['Wrong e-mail or password', 'E-mail ou senha incorretos'],
  'errorHint.wrong_credentials': [
    'Check what you typed, or reset your password.',
    'Confira o que você digitou ou redefina sua senha.',
  ],
  'error.weak_password': ['This password is too weak', 'Esta senha é fraca demais'],
  'errorHint.weak_password': [
    'Use at least 8 characters, with a letter and a digit.',
    'Use pelo menos 8 caracteres, com uma letra e um número.',
  ],
  'error.email_in_use': ['This e-mail already has an account', 'Este e-mail já tem uma conta'],
  'errorHint.email_in_use': [
    'Sign in, or use “Forgot password”. Patients can then enter a new invite code in Settings.',
    'Entre na conta ou use “Esqueci a senha”. Depois, pacientes podem usar um novo convite em Ajustes.',
  ],
  'error.sign_up_incomplete': ['Your sign-up was not finished', 'Seu cadastro não foi concluído'],
  'errorHint.sign_up_incomplete': [
    'Go back and sign up with this same e-mail and password.',
    'Volte e faça o cadastro com este mesmo e-mail e senha.',
  ],
  'error.invite_unknown': ['Invite code not found', 'Código de convite não encontrado'],
  'errorHint.invite_unknown': [
    'Check the 8 characters in your invitation.',
    'Confira os 8 caracteres do seu convite.',
  ],
  'error.invite_expired': ['Invite code expired', 'Código de convite expirado'],
  'errorHint.invite_expired': [
    'Ask your psychologist for a new one.',
    'Peça um novo a quem convidou você.',
  ],
  'error.invite_used': ['Invite code already used', 'Código de convite já utilizado'],
  'errorHint.invite_used': ['Each code works only once.', 'Cada código funciona uma única vez.'],
  'error.invite_revoked': ['This invite was cancelled', 'Este convite foi cancelado'],
  'errorHint.invite_revoked': ['A new invite is needed.', 'É preciso um novo convite.'],
  'error.invite_already_open': [
    'You have already invited this e-mail',
    'Você já convidou este e-mail',
  ],
  'errorHint.invite_already_open': [
    'You can resend it from the Invites list.',
    'Você pode reenviar pela lista de Convites.',
  ],
  'error.already_your_patient': [
    'This person is already your patient',
    'Esta pessoa já é sua paciente',
  ],
  'errorHint.already_your_patient': [
    'You will find them in the patient list.',
    'Ela está na sua lista de pacientes.',
  ],
  'error.already_linked': [
    'You are already linked to a psychologist',
    'Você já tem um vínculo ativo',
  ],
  'errorHint.already_linked': [
    'End that link in Settings first. This code stays valid.',
    'Encerre-o antes, em Ajustes. Este código continua válido.',
  ],
  'error.link_archived': ['This follow-up has ended', 'Este acompanhamento foi encerrado'],
  'errorHint.link_archived': [
    'Coming back takes a new invite.',
    'Para retomar, é preciso um novo convite.',
  ],
  'error.reset_code_wrong': ['Wrong code', 'Código incorreto'],
  'errorHint.reset_code_wrong': [
    'Use the code from the latest e-mail. Each code allows 5 attempts.',
    'Use o código do e-mail mais recente. Cada código permite 5 tentativas.',
  ],
  'error.reset_code_expired': ['This code is no longer valid', 'Este código não vale mais'],
  'errorHint.reset_code_expired': ['Request a new code.', 'Peça um novo código.'],
  'error.reset_code_locked': ['Code locked after 5 attempts', 'Código bloqueado após 5 tentativas'],
  'errorHint.reset_code_locked': [
    'Request a new code to continue.',
    'Peça um novo código para continuar.',
  ],
  'error.reset_rate_limited': [
    'Limit of 3 codes an hour reached',
    'Limite de 3 códigos por hora atingido',
  ],
  'errorHint.reset_rate_limited': [
    'You can request another within an hour.',
    'Você poderá pedir outro em até uma hora.',
  ],
  'error.template_missing': ['This activity no longer exists', 'Esta atividade não existe mais'],
  'errorHint.template_missing': [
    'Choose another from your library.',
    'Escolha outra da sua biblioteca.',
  ],
  'error.due_date_past': [
    'That date has already passed for a patient',
    'Essa data já passou para um dos pacientes',
  ],
  'errorHint.due_date_past': ['Choose a later due date.', 'Escolha um prazo mais adiante.'],
  'error.assignment_cancelled': ['This activity was cancelled', 'Esta atividade foi cancelada'],
  'errorHint.assignment_cancelled': [
    'Your answers were not sent to your psychologist. They stay with you.',
    'Por isso suas respostas não foram enviadas. Elas ficam só com você.',
  ],
  'error.already_submitted': [
    'Already submitted from another device',
    'Já enviada por outro aparelho',
  ],
  'errorHint.already_submitted': [
    'The answers that arrived first were kept.',
    'As respostas que chegaram primeiro foram mantidas.',
  ],
  'error.superseded': [
    'Another device saved a different version',
    'Outro aparelho salvou uma versão diferente',
  ],
  'errorHint.superseded': [
    'The text from that device was kept. This one was not sent.',
    'O texto daquele aparelho foi mantido. Este não foi enviado.',
  ],
  'error.check_in_locked': [
    'This check-in can no longer be edited',
    'Este check-in não pode mais ser editado',
  ],
  'errorHint.check_in_locked': [
    'It belongs to a link that has ended.',
    'Ele pertence a um vínculo que foi encerrado.',
  ],
  'error.too_late': ['It was offline for too long', 'Ficou tempo demais sem conexão'],
  'errorHint.too_late': [
    'A check-in can arrive up to 30 days late, and an edit up to 3.',
    'Um check-in pode chegar com até 30 dias de atraso, e uma edição com até 3.',
  ],
  'error.clock_ahead': ['This device’s date looks wrong', 'A data deste aparelho parece errada'],
  'errorHint.clock_ahead': [
    'Records dated in the future are not accepted. Check the date and time.',
    'Registros com data futura não são aceitos. Confira a data e a hora.',
  ],
  'validation.required': ['Fill in this field', 'Preencha este campo'],
  'validation.too_long': ['This text is too long', 'Este texto é longo demais'],
  'validation.excess': [
    { one: '1 character over the limit', other: '%{count} characters over the limit' },
    { one: '1 caractere acima do limite', other: '%{count} caracteres acima do limite' },
  ],
  'validation.name': [
    'A name needs at least one letter',
    'O nome precisa ter pelo menos uma letra',
  ],
  'validation.email': [
    'Enter an e-mail like name@example.com',
    'Digite um e-mail como nome@exemplo.com',
  ],
  'validation.password': [
    'Use at least 8 characters, with a letter and a digit',
    'Use pelo menos 8 caracteres, com uma letra e um número',
  ],
  'validation.cpf': ['Invalid CPF. Check the 11 digits', 'CPF inválido. Confira os 11 dígitos'],
  'validation.tax_id': [
    'Invalid CPF or CNPJ. Check each character',
    'CPF ou CNPJ inválido. Confira cada caractere',
  ],
  'validation.crp': [
    'A CRP has a 2-digit region and 4 to 6 digits',
    'O CRP tem a região, com 2 dígitos, e mais 4 a 6 dígitos',
  ],
  'validation.phone': [
    'Enter a Brazilian number with area code: 10 or 11 digits',
    'Digite um número do Brasil com DDD: 10 ou 11 dígitos',
  ],
  'validation.invite_code': [
    'The code has 8 letters and digits',
    'O código tem 8 letras e números',
  ],
  'validation.reset_code': ['The code has 6 digits', 'O código tem 6 dígitos'],
  'validation.acceptance': ['Tick this box to continue', 'Marque esta caixa para continuar'],
  'validation.no_items': ['Add at least one item', 'Adicione pelo menos um item'],
  'validation.no_options': ['Add at least one option', 'Adicione pelo menos uma opção'],
  'validation.too_many_options': ['Use at most 15 options', 'Use no máximo 15 opções'],
  'validation.long_option': [
    'An option is over 120 characters',
    'Uma opção passou de 120 caracteres',
  ],
} satisfies Catalog;
