import { Button, EmptyState, Screen } from '../components/ui';

const FAILURE_TEXT = {
  startup: {
    title: 'Plinth couldn’t open your data',
    message: 'Nothing has been deleted. Check that your phone has free space, then try again.',
  },
  newerDatabase: {
    title: 'Plinth needs an update',
    message:
      'Your data was saved by a newer version of Plinth and has been left as it is. Update the app to open it.',
  },
  render: {
    title: 'Something went wrong',
    message: 'Everything you have saved is still on this phone.',
  },
};

export type Failure = keyof typeof FAILURE_TEXT;

export function ErrorScreen({ failure, onRetry }: { failure: Failure; onRetry: () => void }) {
  return (
    <Screen footer={<Button label="Try again" onPress={onRetry} />}>
      <EmptyState icon="alert-circle-outline" {...FAILURE_TEXT[failure]} />
    </Screen>
  );
}
