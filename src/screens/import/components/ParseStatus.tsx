import type { FC } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import type { CsvChoices, CsvOutcome } from '../../../types/import';
import { formatCount } from '../../../utils/formatNumber';

interface Props {
  outcome: CsvOutcome;
  choices: CsvChoices;
  onChoose: (choices: CsvChoices) => void;
}

/** What was read from the table, or what the importer needs to know first. */
export const ParseStatus: FC<Props> = ({ outcome, choices, onChoose }) => {
  if (outcome.kind === 'missingColumn') {
    return <Banner icon="help-circle" accent="amber" title={outcome.reason} />;
  }
  if (outcome.kind === 'question') {
    return (
      <Card title="One question">
        <AppText color="textSecondary">{outcome.question.text}</AppText>
        {outcome.question.answers.map(answer => (
          <Button
            key={answer.label}
            label={answer.label}
            variant="tinted"
            onPress={() => onChoose(answer.choices)}
          />
        ))}
      </Card>
    );
  }

  const invalidCount = outcome.invalid.length;
  const hasAnswers = Boolean(
    choices.dateOrder ?? choices.decimalSeparator ?? choices.symbolCurrencies,
  );
  const clearAnswers = (): void =>
    onChoose({
      dateOrder: undefined,
      decimalSeparator: undefined,
      symbolCurrencies: undefined,
    });
  return (
    <Banner
      icon={invalidCount > 0 ? 'warning' : 'checkmark-circle'}
      accent={invalidCount > 0 ? 'amber' : 'primary'}
      title={`Found ${formatCount(outcome.valid.length, 'domain')}`}
      message={
        invalidCount > 0
          ? `${formatCount(invalidCount, 'row')} can’t be read. The next step says why.`
          : 'Tap a field below to change its column.'
      }
      action={
        hasAnswers
          ? { label: 'Change my answer', onPress: clearAnswers }
          : undefined
      }
    />
  );
};
