import type { LessonBlock } from '@plinth/domain';
import { spacing } from '@plinth/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BulletList, Card, CardHeading, Heading, Text } from '../../../components/ui';
import { UrgentSigns } from '../../../components/UrgentSigns';
import { DiagramCard } from './DiagramCard';
import { PracticeCard } from './PracticeCard';
import { SelfCheck } from './SelfCheck';
import { StepList } from './StepList';

function ListCard({ items }: { items: string[] }) {
  return (
    <Card>
      <BulletList items={items} icon="remove" iconColor="secondary" />
    </Card>
  );
}

export function BlockView({ block }: { block: LessonBlock }): ReactElement {
  switch (block.type) {
    case 'heading':
      return <Heading style={styles.heading}>{block.text}</Heading>;
    case 'paragraph':
      return <Text variant="bodyLarge">{block.text}</Text>;
    case 'steps':
      return <StepList steps={block.items} />;
    case 'list':
      return <ListCard items={block.items} />;
    case 'dosAndDonts':
      return (
        <Card>
          <BulletList items={block.dos} />
          <BulletList items={block.donts} icon="close-circle-outline" iconColor="secondary" />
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
          <ListCard items={block.items} />
        </>
      );
  }
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.md } });
