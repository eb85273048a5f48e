import {
  getTemplateSeconds,
  INITIAL_HOLD_SECONDS,
  isSqueezeKind,
  type SessionTemplate,
} from '@plinth/domain';
import { useNavigation } from '@react-navigation/native';

import { Button, Card, Heading, Text } from '../../../components/ui';

interface PracticeCardProps {
  description: string;
  template: SessionTemplate;
}

export function PracticeCard({ description, template }: PracticeCardProps) {
  const navigation = useNavigation();
  const seconds = getTemplateSeconds(template, INITIAL_HOLD_SECONDS);
  return (
    <Card surface={isSqueezeKind(template.kind) ? 'accent' : 'release'}>
      <Text variant="eyebrow">Guided · {seconds} seconds</Text>
      <Heading variant="titleLarge">{template.name}</Heading>
      <Text>{description}</Text>
      <Button
        label="Try it"
        icon="play"
        variant="dark"
        onPress={() => navigation.navigate('Practice', { template })}
      />
      <Text variant="caption" align="center">
        Not saved as a session
      </Text>
    </Card>
  );
}
