import { Button, Sheet, Text } from '../../../components/ui';

export function DiscardSheet({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}) {
  return (
    <Sheet title="Leave without saving?" onClose={onClose}>
      <Text color="secondary">What you entered here will be lost.</Text>
      <Button label="Discard answers" variant="destructive" onPress={onDiscard} />
      <Button label="Keep editing" variant="inverse" onPress={onClose} />
    </Sheet>
  );
}
