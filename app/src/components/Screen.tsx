import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/lib/navigation';
import { useColors } from '@/theme';
import { IconButton } from './Button';
import { useScreenFocus } from './keyboard/screen-focus';
import { Logo } from './Logo';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

/** The page's gutter, centred on a wide screen. */
export const COLUMN = 'w-full max-w-[720px] self-center px-5';

// The header does not scroll away, so large text must leave room for the page.
const HEADER_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

export interface ScreenProps {
  title: string;
  /** A tab's first screen shows the logo in place of Back. */
  tabRoot?: boolean;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  /** False for a screen that holds its own list or map. */
  scroll?: boolean;
  /** A bar that stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** When the data on show was fetched, for the offline banner. */
  savedAt?: number;
  children: ReactNode;
}

const Header = memo(function Header({
  title,
  tabRoot,
  actions,
}: Pick<ScreenProps, 'title' | 'tabRoot' | 'actions'>): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="border-b border-line bg-card" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className="min-h-[58px] flex-row items-center gap-2.5 px-4 py-1">
        {tabRoot ? (
          <Logo />
        ) : (
          <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />
        )}
        <View className="flex-1">
          {tabRoot && (
            <Text variant="header" {...HEADER_TEXT}>
              {t('common.appName')}
            </Text>
          )}
          <Text
            variant={tabRoot ? 'caption' : 'header'}
            role="heading"
            aria-level={1}
            className="web:outline-none"
            {...HEADER_TEXT}
          >
            {title}
          </Text>
        </View>
        {actions}
      </View>
    </View>
  );
});

export function Screen({
  scroll = true,
  footer,
  savedAt,
  children,
  ...header
}: ScreenProps): ReactNode {
  const { page, pageEnd } = useColors();
  const root = useScreenFocus();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <LinearGradient
        colors={[page, pageEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View ref={root} role="main" className="flex-1">
        <Header {...header} />
        <OfflineBanner savedAt={savedAt} />
        {scroll ? (
          <ScrollView tabIndex={0} className="flex-1" keyboardShouldPersistTaps="handled">
            <View className={`${COLUMN} gap-3 pb-6 pt-3.5`}>{children}</View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <View className="border-t border-line bg-card">
            <View className={`${COLUMN} gap-2 py-3`}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
