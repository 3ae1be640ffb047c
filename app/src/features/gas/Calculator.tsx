import { levelOf } from '@dive/core/gas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Notice, Screen, Text } from '@/components';
import { SendToBuddy } from '@/features/messages/SendToBuddy';
import { shareText } from '@/lib/share-text';
import { confirm } from '@/stores/confirmation';
import { resetEntries } from './entries';
import { InputGrid } from './InputGrid';
import { reportAsText, wordFinding, type Report } from './report';
import type { InputState } from './use-inputs';

interface CalculatorProps {
  title: string;
  fields: InputState[];
  /** How many fields stand above the result. The rest are settings, below it. */
  leading: number;
  report: Report | undefined;
  /** Above the fields. */
  mode?: ReactNode;
  /** Under the warnings: the step that answers them. */
  remedy?: ReactNode;
  children?: ReactNode;
}

function Result({
  report,
  text,
  remedy,
}: {
  report: Report;
  text: string;
  remedy: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { headline, figures, verdict } = report;
  return (
    <Card testID="result">
      <Text
        variant="detail"
        tone={verdict.warning === 'none' ? 'title' : verdict.warning}
        aria-live="polite"
      >
        {headline}
      </Text>
      {verdict.reasons.map((reason) => (
        <Notice
          key={reason.code}
          tone={levelOf(reason) === 'red' ? 'red' : 'amber'}
          message={wordFinding(reason)}
        />
      ))}
      {remedy}
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          role="group"
          className="flex-row justify-between gap-3"
        >
          <Text className="flex-1">{label}</Text>
          <Text variant="strong">{value}</Text>
        </View>
      ))}
      {verdict.notes.map((note) => (
        <Notice key={note.code} message={wordFinding(note)} />
      ))}
      <Text variant="caption">{t('gas.disclaimer')}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          icon="share"
          label={t('common.share')}
          onPress={() => shareText(text)}
          className="grow"
        />
        <SendToBuddy text={text} className="grow" />
      </View>
    </Card>
  );
}

export function Calculator({
  title,
  fields,
  leading,
  report,
  mode,
  remedy,
  children,
}: CalculatorProps): ReactNode {
  const { t } = useTranslation();
  const isWrong = fields.some(({ error }) => error);

  async function reset(): Promise<void> {
    const question = {
      title: t('gas.reset.title'),
      message: t('gas.reset.message'),
      confirmLabel: t('gas.reset.confirm'),
    };
    if (await confirm(question)) resetEntries();
  }

  return (
    <Screen title={title}>
      {mode}
      <Card>
        <InputGrid fields={fields.slice(0, leading)} />
      </Card>
      {report ? (
        <Result report={report} text={reportAsText(title, fields, report)} remedy={remedy} />
      ) : (
        <Notice
          tone={isWrong ? 'amber' : 'accent'}
          message={t(isWrong ? 'gas.fixInput' : 'gas.fillIn')}
        />
      )}
      <Card title={t('gas.settings')}>
        <InputGrid fields={fields.slice(leading)} />
        <Button
          variant="link"
          icon="rotate-ccw"
          label={t('gas.reset.action')}
          onPress={reset}
          className="self-start"
        />
      </Card>
      {children}
    </Screen>
  );
}
