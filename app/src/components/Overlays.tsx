import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Snackbar } from 'react-native-paper';
import { useConfirmation } from '@/stores/confirmation';
import { useToast } from '@/stores/toast';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

// Clear of the tab bar and of a screen's foot bar.
const TOAST_BOTTOM = 150;

/** Draws what `showToast` asks for. */
export function Toast(): ReactNode {
  const { message, serial, visible } = useToast();
  return (
    <Snackbar
      key={serial}
      visible={visible}
      duration={5000}
      onDismiss={() => useToast.setState({ visible: false })}
      pointerEvents="none"
      wrapperStyle={{ bottom: TOAST_BOTTOM, maxWidth: 520, alignSelf: 'center' }}
      style={{ borderRadius: 16 }}
    >
      {message}
    </Snackbar>
  );
}

/** Draws what `confirm` asks. */
export function Confirmation(): ReactNode {
  const { t } = useTranslation();
  const { question, answer } = useConfirmation();
  if (!question) return null;
  return (
    <Sheet open={answer !== null} onClose={() => answer?.(false)} title={question.title}>
      {question.message ? <Text>{question.message}</Text> : null}
      <Button variant="danger" label={question.confirmLabel} onPress={() => answer?.(true)} />
      <Button
        variant="outline"
        label={question.cancelLabel ?? t('common.cancel')}
        onPress={() => answer?.(false)}
      />
    </Sheet>
  );
}
