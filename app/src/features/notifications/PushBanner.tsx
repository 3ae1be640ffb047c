import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row } from '@/components';
import { addressOf, sentenceOf } from './describe';
import { openNotification } from './open';
import { useBanner } from './receive';

const SHOWN_MS = 6000;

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
  // Over the header's title, so that Back and all of the page stay within reach.
  return (
    <View
      pointerEvents="box-none"
      className="absolute left-16 right-2 items-center"
      style={{ top: top + 2 }}
    >
      <View
        role="alert"
        testID="push-banner"
        className="w-full max-w-[520px] rounded-2xl border border-accent bg-soft py-1 pl-3 pr-1"
      >
        <Row
          title={sentenceOf(push)}
          onPress={() => {
            dismiss();
            openNotification(push);
          }}
          trailing={<IconButton icon="x" label={t('notifications.dismiss')} onPress={dismiss} />}
        />
      </View>
    </View>
  );
}
