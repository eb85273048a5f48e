import { useNavigation } from '@react-navigation/native';

import { Card, Header, Screen, Section, Text, TopBar } from '../../../components/ui';

export interface LegalDocument {
  title: string;
  summary: string;
  sections: { title: string; paragraphs: string[] }[];
}

export function LegalDocumentView({ title, summary, sections }: LegalDocument) {
  const navigation = useNavigation();
  return (
    <Screen topBar={<TopBar onBack={() => navigation.goBack()} />}>
      <Header title={title} />
      <Card surface="inverse">
        <Text variant="eyebrow" color="secondary">
          In short
        </Text>
        <Text variant="bodyLarge">{summary}</Text>
      </Card>
      {sections.map((section) => (
        <Section key={section.title} title={section.title}>
          {section.paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Section>
      ))}
    </Screen>
  );
}
