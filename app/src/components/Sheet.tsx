import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './Button';
import { InSheet } from './sheet/frame';
import { SheetFrame } from './sheet/SheetFrame';
import { Text } from './Text';

interface SheetProps {
  open: boolean;
  onClose(): void;
  title: string;
  children: ReactNode;
}

/** On a phone its content is drawn at the app's root: pass it props, not a screen's context. */
export function Sheet({ open, onClose, title, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetFrame open={open} onClose={onClose} label={title}>
      <InSheet value>
        <View className="gap-3 px-5 pb-6">
          <View className="flex-row items-center gap-3">
            <Text variant="detail" role="heading" aria-level={2} className="min-w-0 flex-1">
              {title}
            </Text>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </InSheet>
    </SheetFrame>
  );
}
