import {
  getLesson,
  type Lesson,
  RELEASE_LESSON_ID,
  type SqueezeCautionReason,
} from '@plinth/domain';

import { Button, Card, CardHeading, Text } from '../../../components/ui';

const REASON_TEXTS: Record<SqueezeCautionReason, string> = {
  releaseFirst: 'Your answers put release work first.',
  easingOff: 'You are easing off.',
};

interface SqueezeCautionProps {
  reason: SqueezeCautionReason;
  onOpenLesson: (lesson: Lesson) => void;
}

export function SqueezeCaution({ reason, onOpenLesson }: SqueezeCautionProps) {
  const releaseLesson = getLesson(RELEASE_LESSON_ID);
  return (
    <Card surface="release">
      <CardHeading icon="hand-left" title="Just read this one for now" />
      <Text>
        {REASON_TEXTS[reason]} Squeezes can make a sore or tight floor worse, so don’t try the ones
        in this lesson yet.
      </Text>
      <Button
        label={`Read “${releaseLesson.title}”`}
        variant="dark"
        onPress={() => onOpenLesson(releaseLesson)}
      />
    </Card>
  );
}
