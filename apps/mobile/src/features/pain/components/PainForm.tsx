import {
  getCareReason,
  getNoteLength,
  limitNote,
  MAX_EFFORT,
  MAX_NOTE_LENGTH,
  PAIN_FLAGS,
  type PainFlag,
} from '@plinth/domain';

import { CareCard } from '../../../components/CareCard';
import { PainScale } from '../../../components/PainScale';
import { Chip, ChipGroup, Heading, ScalePicker, TextField } from '../../../components/ui';
import { PAIN_FLAG_LABELS } from '../../../lib/format/labels';
import type { PainDraft } from '../usePainDraft';

interface PainFormProps {
  draft: PainDraft;
  isAfterSession: boolean;
  onChange: (changes: Partial<PainDraft>) => void;
}

export function PainForm({ draft, isAfterSession, onChange }: PainFormProps) {
  const careReason = getCareReason({ pain: draft.pain ?? 0, flags: draft.flags });

  function toggleFlag(toggledFlag: PainFlag) {
    const isSet = (flag: PainFlag) => draft.flags.includes(flag);
    onChange({
      flags: PAIN_FLAGS.filter((flag) => (flag === toggledFlag ? !isSet(flag) : isSet(flag))),
    });
  }

  return (
    <>
      <Heading variant="bodyStrong">
        {isAfterSession ? 'Pain during the session' : 'How strong is the pain?'}
      </Heading>
      <PainScale score={draft.pain} onChange={(pain) => onChange({ pain })} />
      <Heading variant="bodyStrong">Did you notice any of these?</Heading>
      <ChipGroup>
        {PAIN_FLAGS.map((flag) => (
          <Chip
            key={flag}
            role="checkbox"
            label={PAIN_FLAG_LABELS[flag]}
            isSelected={draft.flags.includes(flag)}
            onPress={() => toggleFlag(flag)}
          />
        ))}
      </ChipGroup>
      {isAfterSession && (
        <>
          <Heading variant="bodyStrong">Effort, from 1 (easy) to 5 (hard)</Heading>
          <ScalePicker
            label="Effort"
            minimum={1}
            maximum={MAX_EFFORT}
            value={draft.effort}
            onChange={(effort) => onChange({ effort })}
          />
        </>
      )}
      <TextField
        label="Note (optional)"
        placeholder="Anything you want to remember"
        hint={`${getNoteLength(draft.note)}/${MAX_NOTE_LENGTH}`}
        multiline
        scrollEnabled={false}
        value={draft.note}
        onChangeText={(note) => onChange({ note: limitNote(note, draft.note) })}
      />
      {careReason && <CareCard reason={careReason} />}
    </>
  );
}
