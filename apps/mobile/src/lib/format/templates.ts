import { getTemplateSeconds, type SessionTemplate, usesHoldTarget } from '@plinth/domain';

import { formatMinutes } from './numbers';

/** "3 min · 4 s holds · sitting" */
export function formatTemplateSummary(template: SessionTemplate, holdSeconds: number): string {
  return [
    formatMinutes(getTemplateSeconds(template, holdSeconds)),
    usesHoldTarget(template) && `${holdSeconds} s holds`,
    template.kind === 'release' && 'release only',
    template.position,
  ]
    .filter(Boolean)
    .join(' · ');
}
