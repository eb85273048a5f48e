import { useAnnouncement } from '../../lib/hooks/useAnnouncement';
import { Text } from './Text';

const SAVE_ERROR_MESSAGE =
  'That didn’t save. Check that your phone has free space, then try again.';

/** Announces `message` to screen readers when it appears. The default suits a failed save. */
export function ErrorMessage({ message = SAVE_ERROR_MESSAGE }: { message?: string }) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}
