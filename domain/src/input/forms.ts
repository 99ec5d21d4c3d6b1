import { z } from 'zod';
import {
  acceptanceField,
  cpfField,
  crpField,
  currentPasswordField,
  emailField,
  inviteCodeField,
  nameField,
  newPasswordField,
  phoneField,
  resetCodeField,
  taxIdField,
} from './fields';

export const profileSchema = z.object({ name: nameField, phone: phoneField });

export const inviteRedemptionSchema = z.object({
  inviteCode: inviteCodeField,
  acceptsSharing: acceptanceField,
});

export const patientDetailsSchema = profileSchema.extend({
  role: z.literal('patient'),
  cpf: cpfField,
  acceptsDisclaimer: acceptanceField,
  ...inviteRedemptionSchema.shape,
});

export const psychologistDetailsSchema = profileSchema.extend({
  role: z.literal('psychologist'),
  taxId: taxIdField,
  crp: crpField,
  acceptsDisclaimer: acceptanceField,
});

const newCredentials = { email: emailField, password: newPasswordField };

export const patientSignUpSchema = patientDetailsSchema.extend(newCredentials);
export const psychologistSignUpSchema = psychologistDetailsSchema.extend(newCredentials);
export const signInSchema = z.object({ email: emailField, password: currentPasswordField });
export const inviteSchema = z.object({ name: nameField, email: emailField });
export const resetRequestSchema = z.object({ email: emailField });
export const resetConfirmationSchema = z.object({
  code: resetCodeField,
  password: newPasswordField,
});
export const reauthenticationSchema = z.object({ password: currentPasswordField });

export type SignUpValues = z.output<typeof patientSignUpSchema | typeof psychologistSignUpSchema>;
