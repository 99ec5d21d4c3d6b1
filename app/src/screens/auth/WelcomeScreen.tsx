import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Disclaimer } from '../../components/account/Disclaimer';
import { BrandPanel } from '../../components/brand/BrandPanel';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useAppearance } from '../../hooks/useAppearance';
import { useTranslator } from '../../hooks/useTranslator';
import type { AuthScreenProps } from '../../navigation/routes';
import { usePreferences } from '../../stores/preferences';

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>): ReactNode {
  const { t, language } = useTranslator();
  const { isWide } = useAppearance();
  const { bottom } = useSafeAreaInsets();
  const otherLanguage = language === 'pt' ? 'en' : 'pt';

  return (
    <ScrollView contentContainerClassName="grow justify-center">
      {!isWide && <BrandPanel className="grow rounded-b-header bg-header-start" />}
      <View
        className="w-full max-w-[480px] gap-3 self-center px-4 pt-6"
        style={{ paddingBottom: bottom + 12 }}
      >
        {isWide && (
          <Text variant="title" role="heading">
            {t('welcome.title')}
          </Text>
        )}
        <View className="mb-3">
          <Disclaimer />
        </View>
        <Button label={t('welcome.patient')} onPress={() => navigation.navigate('PatientSignUp')} />
        <Button
          label={t('welcome.psychologist')}
          variant="secondary"
          onPress={() => navigation.navigate('PsychologistSignUp')}
        />
        <Button
          label={t('signIn.submit')}
          variant="ghost"
          onPress={() => navigation.navigate('SignIn')}
        />
        <View className="flex-row flex-wrap justify-between border-t border-border pt-2">
          <Button
            label={t('privacy.title')}
            icon="shield"
            variant="ghost"
            size="small"
            onPress={() => navigation.navigate('Privacy')}
          />
          <Button
            label={t(`language.${otherLanguage}`)}
            icon="globe"
            variant="ghost"
            size="small"
            onPress={() => usePreferences.setState({ language: otherLanguage })}
          />
        </View>
      </View>
    </ScrollView>
  );
}
