import type { PlayerState } from '@plinth/domain';

import type { RootScreenProps } from '../../navigation/routes';

/** Closes a player that saved no session. After "It hurts", a standalone pain log follows. */
export function leaveWithoutSession(
  navigation: Pick<RootScreenProps<'Player'>['navigation'], 'replace' | 'goBack'>,
  { endReason }: PlayerState,
): void {
  if (endReason === 'pain') {
    navigation.replace('PainCheck', { sessionId: null, hasStoppedForPain: true });
  } else {
    navigation.goBack();
  }
}
