import {
  getHoldTargetSeconds,
  getReleaseTemplates,
  getStartDecision,
  getTemplate,
  isSqueezeKind,
  isStopCardDay,
  type ProgramWeek,
  type SessionTemplate,
  toLocalDate,
} from '@plinth/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Icon, ListRow } from '../../../components/ui';
import { formatTemplateSummary } from '../../../lib/format/templates';
import { useHistoryStore } from '../../../state';
import { ReleaseSuggestionSheet } from './ReleaseSuggestionSheet';

export function WeekTemplates({ week, now }: { week: ProgramWeek; now: number }) {
  const navigation = useNavigation();
  const { history } = useHistoryStore();
  const [pendingTemplate, setPendingTemplate] = useState<SessionTemplate | null>(null);
  const holdSeconds = getHoldTargetSeconds(history, now);
  const [releaseTemplate] = getReleaseTemplates(week.track, week.index);

  function startSession(template: SessionTemplate) {
    setPendingTemplate(null);
    navigation.navigate('Player', { templateId: template.id, weekIndex: week.index });
  }

  function requestStart(template: SessionTemplate) {
    if (getStartDecision(history, template, now).outcome === 'allowed') startSession(template);
    else setPendingTemplate(template);
  }

  return (
    <>
      {week.templateIds.map(getTemplate).map((template) => {
        const isSqueeze = isSqueezeKind(template.kind);
        const summary = formatTemplateSummary(template, holdSeconds);
        return (
          <ListRow
            key={template.id}
            surface="dark"
            title={template.name}
            subtitle={
              isSqueeze && week.track === 'releaseFirst' ? `Optional · ${summary}` : summary
            }
            trailing={<Icon name="play" size={18} color={isSqueeze ? 'accent' : 'release'} />}
            onPress={() => requestStart(template)}
          />
        );
      })}
      {pendingTemplate && releaseTemplate && (
        <ReleaseSuggestionSheet
          decision={getStartDecision(history, pendingTemplate, now)}
          hasStopCard={isStopCardDay(history, toLocalDate(now))}
          onStartRelease={() => startSession(releaseTemplate)}
          onStartAnyway={() => startSession(pendingTemplate)}
          onClose={() => setPendingTemplate(null)}
        />
      )}
    </>
  );
}
