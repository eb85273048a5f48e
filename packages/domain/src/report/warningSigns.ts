import { EASE_OFF_PAIN_THRESHOLD } from '../pain';
import type { LocalDate, PainLog, Screening } from '../records';

export interface WarningSign {
  kind: 'bleeding' | 'bleedingOrFever' | 'strongPain' | 'burning';
  /** Distinct and oldest first. */
  dates: LocalDate[];
}

function createWarningSign(
  kind: WarningSign['kind'],
  records: { localDate: LocalDate }[],
): WarningSign {
  return { kind, dates: [...new Set(records.map(({ localDate }) => localDate))].sort() };
}

/** Returns only the signs that occurred. */
export function getWarningSigns(screenings: Screening[], painLogs: PainLog[]): WarningSign[] {
  const bleedingLogs = painLogs.filter(({ flags }) => flags.includes('bleeding'));
  const burningLogs = painLogs.filter(({ flags }) => flags.includes('burning'));
  const stopScreenings = screenings.filter(({ answers }) => answers.hasBleedingOrFever);
  const strongPainRecords = [
    ...painLogs.filter(({ pain }) => pain >= EASE_OFF_PAIN_THRESHOLD),
    ...screenings.filter(({ answers }) => answers.painScore >= EASE_OFF_PAIN_THRESHOLD),
  ];
  return [
    createWarningSign('bleeding', bleedingLogs),
    createWarningSign('bleedingOrFever', stopScreenings),
    createWarningSign('strongPain', strongPainRecords),
    createWarningSign('burning', burningLogs),
  ].filter(({ dates }) => dates.length > 0);
}
