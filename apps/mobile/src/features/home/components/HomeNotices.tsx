import type { EaseOffStatus, HoldTarget, LocalDate, TodayOverview } from '@plinth/domain';
import { useNavigation } from '@react-navigation/native';

import { CareCard } from '../../../components/CareCard';
import { ClearanceNote } from '../../../components/ClearanceNote';
import { DiscreetContent } from '../../../components/DiscreetContent';
import { StopCard } from '../../../components/StopCard';
import { Button, Card, CardHeading, Heading, Text } from '../../../components/ui';
import { useDateFormatter } from '../../../lib/format/useDateFormatter';
import { describeEaseOff, describeHoldChange } from '../noticeText';

function EaseOffNotice({ easeOff, today }: { easeOff: EaseOffStatus; today: LocalDate }) {
  const navigation = useNavigation();
  const { title, message } = describeEaseOff(easeOff, today, useDateFormatter());
  return (
    <Card>
      <Heading variant="eyebrow" color="secondary">
        {title}
      </Heading>
      <Text>{message}</Text>
      {easeOff.hasRecurringPain && (
        <>
          <Text>As it keeps coming back, check that your track still suits you.</Text>
          <Button
            label="Retake screening"
            variant="secondary"
            onPress={() => navigation.navigate('Retake')}
          />
        </>
      )}
    </Card>
  );
}

function HoldTargetNotice({ seconds, change }: HoldTarget) {
  if (!change) return null;
  const { title, message } = describeHoldChange(seconds, change);
  return (
    <Card>
      <CardHeading icon="timer-outline" title={title} />
      <Text>{message}</Text>
    </Card>
  );
}

export function HomeNotices({ overview }: { overview: TodayOverview }) {
  const { recommendation, holdTarget, careReason, hasClearanceNote, today } = overview;
  const { reason, easeOff } = recommendation;
  // Talk of holds would suggest squeeze work, so it waits until squeezes are recommended again.
  const hasHoldNotice = reason === 'planned' && holdTarget.change !== null;
  if (!easeOff && !careReason && !hasClearanceNote && !hasHoldNotice) return null;

  return (
    <DiscreetContent title="Read before you start">
      {reason === 'bleedingOrFever' ? (
        <>
          <StopCard />
          <Text color="secondary">
            If your clinician has said to carry on, your sessions are still in Program.
          </Text>
          {hasClearanceNote && <ClearanceNote />}
        </>
      ) : (
        <>
          {hasClearanceNote && <ClearanceNote />}
          {easeOff && <EaseOffNotice easeOff={easeOff} today={today} />}
          {careReason && <CareCard reason={careReason} />}
          {hasHoldNotice && <HoldTargetNotice {...holdTarget} />}
        </>
      )}
    </DiscreetContent>
  );
}
