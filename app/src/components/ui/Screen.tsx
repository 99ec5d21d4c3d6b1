import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_CLASSES, Header, type HeaderProps } from './Header';
import { FormScrollView, KeyboardFooter } from './keyboard';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Stays visible at the bottom, above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ children, footer, column = 'form', ...header }: ScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <FormScrollView
        tabIndex={0}
        contentContainerStyle={{ paddingBottom: 24 + (footer ? 0 : bottom) }}
      >
        <Header column={column} {...header} />
        <View className={clsx('gap-3 pt-4', COLUMN_CLASSES[column])}>{children}</View>
      </FormScrollView>
      {Boolean(footer) && (
        <KeyboardFooter>
          <View
            className="border-t border-border bg-card pt-3"
            style={{ paddingBottom: bottom + 12 }}
          >
            <View className={clsx('gap-2', COLUMN_CLASSES[column])}>{footer}</View>
          </View>
        </KeyboardFooter>
      )}
    </View>
  );
}
