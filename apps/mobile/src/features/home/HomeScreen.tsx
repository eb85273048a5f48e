import {
  getTodayOverview,
  PROGRAM_WEEK_COUNT,
  type SessionTemplate,
  type TodayOverview,
} from '@plinth/domain';
import { useNavigation } from '@react-navigation/native';

import { LessonTeaser } from '../../components/LessonTeaser';
import { SubscriptionNotice } from '../../components/SubscriptionNotice';
import { Button, Header, IconButton, ListRow, Screen } from '../../components/ui';
import { TRACK_LABELS } from '../../lib/format/labels';
import { useNow } from '../../lib/hooks/useNow';
import { useEntitlementStore, useHistoryStore, useSettingsStore } from '../../state';
import { HomeNotices } from './components/HomeNotices';
import { NextSessionCard } from './components/NextSessionCard';
import { TodaySessions } from './components/TodaySessions';

function formatEyebrow(overview: TodayOverview, isDiscreet: boolean): string {
  const week = overview.isProgramCompleted
    ? `All ${PROGRAM_WEEK_COUNT} weeks done`
    : `Week ${overview.weekIndex} of ${PROGRAM_WEEK_COUNT}`;
  return isDiscreet ? week : `${week} · ${TRACK_LABELS[overview.track]}`;
}

export function HomeScreen() {
  const navigation = useNavigation();
  const now = useNow();
  const { history } = useHistoryStore();
  const { entitlement } = useEntitlementStore();
  const isDiscreet = useSettingsStore().settings.discreet;
  const overview = getTodayOverview(history, entitlement, now);
  const { template } = overview.recommendation;
  const { releaseAlternative, weekIndex } = overview;

  function startSession({ id }: SessionTemplate) {
    navigation.navigate('Player', { templateId: id, weekIndex });
  }

  return (
    <Screen>
      <Header
        eyebrow={formatEyebrow(overview, isDiscreet)}
        title="Today"
        action={
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      {template && (
        <NextSessionCard
          overview={overview}
          template={template}
          isDiscreet={isDiscreet}
          onStart={() => startSession(template)}
        />
      )}
      <HomeNotices overview={overview} />
      <SubscriptionNotice />
      <TodaySessions overview={overview} isDiscreet={isDiscreet} />
      {releaseAlternative && (
        <ListRow
          icon="leaf-outline"
          iconColor="release"
          title={isDiscreet ? 'Lighter session' : 'Release session instead'}
          subtitle={isDiscreet ? 'Start this one instead' : 'If you feel sore, tight or tired'}
          onPress={() => startSession(releaseAlternative)}
        />
      )}
      <LessonTeaser />
      <Button
        label={isDiscreet ? 'Add entry' : 'Log pain'}
        icon="add"
        variant="secondary"
        onPress={() => navigation.navigate('PainCheck', { sessionId: null })}
      />
    </Screen>
  );
}
