import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

import { Button, Sheet, TextField } from '../../src/components/ui';
import type { DateTimePickerProps } from '../../src/lib/services/dateTimePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const pattern = PATTERNS[props.mode];
  const [text, setText] = useState(format(props.initialValue, pattern));
  const value = parse(text, pattern, props.initialValue);
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <TextField label={pattern} value={text} onChangeText={setText} />
      <Button label="Done" isDisabled={!isValid(value)} onPress={() => props.onConfirm(value)} />
    </Sheet>
  );
}
