import { getLaterDate, type LocalDate } from '@entretempo/domain';
import { createContext, use } from 'react';
import { useToday } from '../stores/device';

/** The latest date that the server has seen begin for the patient on screen. */
export const PatientDateContext = createContext<LocalDate | null>(null);

/** A patient in a time zone further east reaches the next date before this device does. */
export function usePatientToday(patientDate?: LocalDate): LocalDate {
  const today = useToday();
  const contextDate = use(PatientDateContext);
  return getLaterDate(today, patientDate ?? contextDate ?? today);
}
