import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, IconButton, Row } from '@/components';
import { addressOf, iconOf, sentenceOf } from './describe';
import { openNotification } from './open';
import { useBanner } from './receive';

const SHOWN_MS = 8000;
// Below the header, so that Back and the bell stay within reach.
const HEADER_HEIGHT = 58;

const dismiss = (): void => useBanner.setState({ push: null });

/** Shows the latest push over any screen, and opens its subject. */
export function PushBanner(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const push = useBanner((banner) => banner.push);
  const pathname = usePathname();
  const isAlreadyOnShow =
    push?.kind === 'message' && [addressOf(push), '/messages'].includes(pathname);

  useEffect(() => dismiss, []);
  useEffect(() => {
    if (!push) return;
    if (!isAlreadyOnShow) AccessibilityInfo.announceForAccessibility(sentenceOf(push));
    const timer = setTimeout(dismiss, isAlreadyOnShow ? 0 : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [push, isAlreadyOnShow]);

  if (!push || isAlreadyOnShow) return null;
  return (
    <View
      role="alert"
      testID="push-banner"
      className="absolute w-full max-w-[520px] self-center px-3"
      style={{ top: top + HEADER_HEIGHT + 6 }}
    >
      <Card highlighted>
        <Row
          icon={iconOf(push)}
          title={sentenceOf(push)}
          onPress={() => {
            dismiss();
            openNotification(push);
          }}
          trailing={<IconButton icon="x" label={t('notifications.dismiss')} onPress={dismiss} />}
        />
      </Card>
    </View>
  );
}
