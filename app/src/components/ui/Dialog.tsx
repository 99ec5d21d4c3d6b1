import { NavigationContext } from '@react-navigation/native';
import { clsx } from 'clsx';
import { use, useEffect, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../hooks/useAppearance';
import { useTranslator } from '../../hooks/useTranslator';
import { Button } from './Button';
import { Entrance } from './Entrance';
import { KeyboardInsetView } from './keyboard';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';
import { Toast } from './Toast';

interface DialogProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
}

/** A bottom sheet on phones and a centred card on wide screens. It is open while mounted. */
export function Dialog({ title, onClose, children, footer }: DialogProps): ReactNode {
  const { t } = useTranslator();
  const { isWide } = useAppearance();
  const insets = useSafeAreaInsets();

  // Browser navigation can change the screen behind a modal, for example to another patient.
  const screenNavigation = use(NavigationContext);
  useEffect(() => screenNavigation?.addListener('blur', onClose), [screenNavigation, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardInsetView>
          <View
            className={clsx(
              'flex-1 items-center bg-scrim',
              isWide ? 'justify-center pb-6' : 'justify-end',
            )}
            style={{ paddingTop: insets.top + 24 }}
          >
            <View
              className="absolute inset-0"
              onStartShouldSetResponder={() => true}
              onResponderRelease={onClose}
            />
            <Entrance style={{ width: '100%', maxWidth: 540, flexShrink: 1 }}>
              <View
                className={clsx('shrink bg-card', isWide ? 'rounded-header' : 'rounded-t-header')}
                style={{ paddingBottom: insets.bottom + 12 }}
              >
                <View className="flex-row items-center gap-3 px-5 pb-2 pt-5">
                  <Text variant="heading" role="heading" className="flex-1">
                    {title}
                  </Text>
                  <Button
                    label={t('common.close')}
                    icon="x"
                    size="icon"
                    variant="soft"
                    onPress={onClose}
                  />
                </View>
                <ScrollView
                  tabIndex={0}
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName="gap-3 px-5 py-2"
                >
                  {children}
                </ScrollView>
                {Boolean(footer) && <View className="gap-2 px-5 py-2">{footer}</View>}
              </View>
            </Entrance>
          </View>
        </KeyboardInsetView>
        <Toast />
      </ThemeScope>
    </Modal>
  );
}
