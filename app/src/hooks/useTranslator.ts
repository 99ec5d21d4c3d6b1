import { getTranslator, type Translator } from '../i18n/translator';
import { getDeviceLanguage } from '../services/device/locale';
import { usePreferences } from '../stores/preferences';

const deviceLanguage = getDeviceLanguage();

export function useTranslator(): Translator {
  return usePreferences(({ language }) =>
    getTranslator(language === 'system' ? deviceLanguage : language),
  );
}
