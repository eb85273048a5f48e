import type { LessonBlock } from '@plinth/domain';
import { spacing } from '@plinth/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BulletList, Card, CardHeading, Heading, Section, Text } from '../../../components/ui';
import { UrgentSigns } from '../../../components/UrgentSigns';
import { DiagramCard } from './DiagramCard';
import { PracticeCard } from './PracticeCard';
import { SelfCheck } from './SelfCheck';
import { StepList } from './StepList';

export function BlockView({ block }: { block: LessonBlock }): ReactElement {
  switch (block.type) {
    case 'heading':
      return <Heading style={styles.heading}>{block.text}</Heading>;
    case 'paragraph':
      return <Text variant="bodyLarge">{block.text}</Text>;
    case 'steps':
      return <StepList steps={block.items} />;
    case 'dosAndDonts':
      return (
        <Card>
          <Heading variant="eyebrow" color="secondary">
            Do
          </Heading>
          <BulletList items={block.dos} />
          <Section title="Don’t">
            <BulletList items={block.donts} icon="close-circle-outline" iconColor="secondary" />
          </Section>
        </Card>
      );
    case 'caution':
      return (
        <Card surface="danger">
          <CardHeading icon="hand-left" color="danger" title={block.title} />
          <Text>{block.text}</Text>
        </Card>
      );
    case 'urgentSigns':
      return (
        <Card surface="danger">
          <UrgentSigns />
        </Card>
      );
    case 'diagram':
      return <DiagramCard diagramId={block.diagramId} description={block.description} />;
    case 'selfCheck':
      return (
        <>
          <Heading style={styles.heading}>{block.question}</Heading>
          <SelfCheck question={block.question} options={block.options} />
        </>
      );
    case 'practice':
      return <PracticeCard description={block.text} template={block.template} />;
    case 'recap':
      return (
        <>
          <Heading style={styles.heading}>Remember</Heading>
          <Card>
            <BulletList items={block.items} icon="arrow-forward" iconColor="secondary" />
          </Card>
        </>
      );
  }
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.md } });
