import { getLessonSources, type Lesson } from '@plinth/domain';

import { Section, Text } from '../../../components/ui';

export function SourceList({ lesson }: { lesson: Lesson }) {
  return (
    <Section title="Sources">
      {getLessonSources(lesson).map(({ id, publisher, title }) => (
        <Text key={id} variant="caption" color="secondary">
          <Text variant="captionStrong" color="secondary">
            {publisher}.
          </Text>{' '}
          {title}
        </Text>
      ))}
      <Text variant="caption" color="secondary">
        This is general information in our own words. No clinician has reviewed it, and your own
        clinician’s advice comes first.
      </Text>
    </Section>
  );
}
