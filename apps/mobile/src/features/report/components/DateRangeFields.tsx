import { type DateRange, getStartOfDate, setRangeDate, toLocalDate } from '@plinth/domain';
import { useState } from 'react';

import { ListRow } from '../../../components/ui';
import { useDateFormatter } from '../../../lib/format/useDateFormatter';
import { useServices } from '../../../lib/services';

const FIELDS = [
  { key: 'startDate', title: 'From' },
  { key: 'endDate', title: 'To' },
] as const;

interface DateRangeFieldsProps {
  range: DateRange;
  now: number;
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({ range, now, onChange }: DateRangeFieldsProps) {
  const { DateTimePicker } = useServices();
  const { formatFullDate } = useDateFormatter();
  const [openField, setOpenField] = useState<(typeof FIELDS)[number] | null>(null);

  return (
    <>
      {FIELDS.map((field) => (
        <ListRow
          key={field.key}
          icon="calendar-outline"
          title={field.title}
          subtitle={formatFullDate(range[field.key])}
          onPress={() => setOpenField(field)}
        />
      ))}
      {openField && (
        <DateTimePicker
          mode="date"
          title={openField.title}
          initialValue={new Date(getStartOfDate(range[openField.key]))}
          maximumDate={new Date(now)}
          onCancel={() => setOpenField(null)}
          onConfirm={(date) => {
            setOpenField(null);
            onChange(setRangeDate(range, openField.key, toLocalDate(date.getTime())));
          }}
        />
      )}
    </>
  );
}
