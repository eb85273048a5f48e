import {
  MAX_YEARS_SINCE_SURGERY,
  parseTimeSinceSurgery,
  TIME_UNITS,
  type TimeSinceSurgeryError,
  type TimeUnit,
} from '@plinth/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Chip, ChipGroup, ChoiceCard, TextField } from '../../../components/ui';

const UNIT_LABELS: Record<TimeUnit, string> = { weeks: 'Weeks', months: 'Months', years: 'Years' };

const ERROR_MESSAGES: Record<TimeSinceSurgeryError, string> = {
  empty: 'Enter a number, or choose Not applicable.',
  negative: 'Enter 0 or more. If your surgery is still to come, choose Not applicable.',
  notWholeNumber: 'Use a whole number, such as 3.',
  tooLarge: `That is more than ${MAX_YEARS_SINCE_SURGERY} years. Please check the number.`,
};

interface SurgeryInputProps {
  /** Null means "not applicable"; undefined means unanswered or invalid. */
  weekCount: number | null | undefined;
  isAnswerRequired: boolean;
  onChange: (weekCount: number | null | undefined) => void;
}

export function SurgeryInput({ weekCount, isAnswerRequired, onChange }: SurgeryInputProps) {
  const [text, setText] = useState('');
  const [unit, setUnit] = useState<TimeUnit>('weeks');
  const parsed = parseTimeSinceSurgery(text, unit);
  const isErrorVisible = !parsed.isValid && (text !== '' || isAnswerRequired);

  function changeInput(nextText: string, nextUnit: TimeUnit) {
    setText(nextText);
    setUnit(nextUnit);
    const nextParsed = parseTimeSinceSurgery(nextText, nextUnit);
    onChange(nextParsed.isValid ? nextParsed.weekCount : undefined);
  }

  function selectNotApplicable() {
    Keyboard.dismiss();
    setText('');
    onChange(null);
  }

  return (
    <>
      <TextField
        label={`${UNIT_LABELS[unit]} since surgery`}
        placeholder={unit === 'weeks' ? '0 for less than a week' : 'A whole number'}
        inputMode="numeric"
        value={text}
        errorMessage={isErrorVisible ? ERROR_MESSAGES[parsed.error] : undefined}
        onChangeText={(nextText) => changeInput(nextText, unit)}
      />
      <ChipGroup role="radiogroup" aria-label="Count in">
        {TIME_UNITS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={UNIT_LABELS[option]}
            isSelected={option === unit && weekCount !== null}
            onPress={() => changeInput(text, option)}
          />
        ))}
      </ChipGroup>
      <ChoiceCard
        title="Not applicable"
        description="I haven’t had prostate surgery"
        isSelected={weekCount === null}
        onPress={selectNotApplicable}
      />
    </>
  );
}
