import {
  getCurrentTrack,
  getPracticeWeekIndex,
  getProgramProgress,
  getProgramWeeks,
  needsClearanceNote,
  PROGRAM_WEEK_COUNT,
  type ProgramWeek,
  toLocalDate,
} from '@plinth/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ClearanceNote } from '../../components/ClearanceNote';
import { Header, ListRow, Screen, Sheet, Text } from '../../components/ui';
import { TRACK_LABELS } from '../../lib/format/labels';
import { useDateFormatter } from '../../lib/format/useDateFormatter';
import { useNow } from '../../lib/hooks/useNow';
import { useEntitlementStore, useHistoryStore } from '../../state';
import { WeekCard } from './components/WeekCard';
import { describeRemainingWork, describeWeekState } from './programText';

const STATE_ICONS = {
  locked: 'lock-closed-outline',
  active: 'play',
  completed: 'checkmark',
} as const;

export function ProgramScreen() {
  const navigation = useNavigation();
  const now = useNow();
  const dates = useDateFormatter();
  const { history } = useHistoryStore();
  const { entitlement } = useEntitlementStore();
  const [selectedWeekIndex, setSelectedWeekIndex] = useState<number | null>(null);
  const [unearnedWeekIndex, setUnearnedWeekIndex] = useState<number | null>(null);

  const track = getCurrentTrack(history);
  const progress = getProgramProgress(history, now);
  const weeks = getProgramWeeks(track, progress, entitlement, now);
  const selectedWeek = weeks.find(
    ({ index, state }) => index === selectedWeekIndex && state !== 'locked',
  );
  const expandedWeekIndex =
    selectedWeek?.index ?? getPracticeWeekIndex(progress.eligibleWeekIndex, entitlement, now);

  function openWeek({ index, state, needsPremium }: ProgramWeek) {
    if (needsPremium) {
      navigation.navigate('Paywall', { feature: { kind: 'programWeek', weekIndex: index } });
    } else if (state === 'locked') {
      setUnearnedWeekIndex(index);
    }
    // Also set for a premium week, so that it is the expanded one after a purchase.
    setSelectedWeekIndex(index);
  }

  return (
    <Screen>
      <Header eyebrow={`${TRACK_LABELS[track]} · ${PROGRAM_WEEK_COUNT} weeks`} title="Program" />
      {needsClearanceNote(history, now) && <ClearanceNote />}
      {weeks.map((week) =>
        week.index === expandedWeekIndex ? (
          <WeekCard key={week.index} week={week} progress={progress} now={now} />
        ) : (
          <ListRow
            key={week.index}
            icon={STATE_ICONS[week.state]}
            title={`Week ${week.index} · ${week.title}`}
            subtitle={describeWeekState(week, progress)}
            trailing={null}
            onPress={() => openWeek(week)}
          />
        ),
      )}
      {unearnedWeekIndex !== null && (
        <Sheet
          title={`Week ${unearnedWeekIndex} isn’t open yet`}
          onClose={() => setUnearnedWeekIndex(null)}
        >
          <Text>
            Weeks open in order, and only through practice. You are in week{' '}
            {progress.eligibleWeekIndex}.
          </Text>
          <Text>{describeRemainingWork(progress, toLocalDate(now), dates)}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
