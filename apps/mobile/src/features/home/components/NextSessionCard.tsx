import {
  getTemplateSeconds,
  getWeekPlan,
  PLANNED_SESSIONS_PER_WEEK,
  type SessionTemplate,
  type TodayOverview,
} from '@plinth/domain';
import { spacing } from '@plinth/tokens';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Heading, ProgressRing, Text } from '../../../components/ui';
import { formatMinutes } from '../../../lib/format/numbers';
import { formatTemplateSummary } from '../../../lib/format/templates';
import { useDateFormatter } from '../../../lib/format/useDateFormatter';

const RING_DIAMETER = 96;

interface NextSessionCardProps {
  overview: TodayOverview;
  template: SessionTemplate;
  isDiscreet: boolean;
  onStart: () => void;
}

function describeRecommendation({ recommendation, track, weekIndex }: TodayOverview): string {
  return recommendation.easeOff
    ? 'Release work only, while you ease off.'
    : getWeekPlan(track, weekIndex).purpose;
}

function WeekRing({ weeklyStats }: Pick<TodayOverview, 'weeklyStats'>) {
  const { credit, adherence, startDate, endDate } = weeklyStats;
  const dateRange = useDateFormatter().formatDateRange(startDate, endDate);
  return (
    <View style={styles.ring}>
      <ProgressRing
        ratio={adherence}
        diameter={RING_DIAMETER}
        label={`This week: ${credit} of ${PLANNED_SESSIONS_PER_WEEK} sessions`}
      >
        <Text variant="numberSmall" allowFontScaling={false}>
          {credit}/{PLANNED_SESSIONS_PER_WEEK}
        </Text>
      </ProgressRing>
      <Text variant="eyebrow">This week</Text>
      <Text variant="caption">{dateRange}</Text>
    </View>
  );
}

export function NextSessionCard({ overview, template, isDiscreet, onStart }: NextSessionCardProps) {
  const holdSeconds = overview.holdTarget.seconds;
  const isDayDone = overview.remainingTemplates.length === 0;
  const name = isDiscreet ? 'Session' : template.name;
  const summary = isDiscreet
    ? formatMinutes(getTemplateSeconds(template, holdSeconds))
    : formatTemplateSummary(template, holdSeconds);
  const kindSurface = template.kind === 'release' ? 'release' : 'accent';

  return (
    <Card surface={isDiscreet ? 'card' : kindSurface} style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.labels}>
          <Text variant="eyebrow">{isDayDone ? 'Two of two' : 'Up next'}</Text>
          <Heading variant="titleLarge">{isDayDone ? 'Done for today' : name}</Heading>
          <Text>{isDayDone ? 'Rest is part of the plan.' : summary}</Text>
        </View>
        <WeekRing weeklyStats={overview.weeklyStats} />
      </View>
      {!isDiscreet && (
        <Text variant="caption">
          {isDayDone ? `Your next session is ${name}.` : describeRecommendation(overview)}
        </Text>
      )}
      <Button
        label={isDayDone ? 'Start another' : 'Start'}
        icon="play"
        variant="dark"
        onPress={onStart}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  labels: { flexGrow: 1, flexBasis: 116 },
  ring: { alignItems: 'center' },
});
