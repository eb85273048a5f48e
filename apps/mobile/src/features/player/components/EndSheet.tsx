import { Button, Sheet, Text } from '../../../components/ui';

interface EndSheetProps {
  message: string;
  isDiscreet: boolean;
  onResume: () => void;
  onStop: () => void;
  onStopForPain: () => void;
  onClose: () => void;
}

export function EndSheet(props: EndSheetProps) {
  return (
    <Sheet title="End now?" onClose={props.onClose}>
      <Text color="secondary">{props.message}</Text>
      {props.isDiscreet ? (
        <Button label="Doesn’t feel right" variant="secondary" onPress={props.onStopForPain} />
      ) : (
        <Button label="It hurts" variant="destructive" onPress={props.onStopForPain} />
      )}
      <Button label="End now" variant="secondary" onPress={props.onStop} />
      <Button
        label="Keep going"
        variant={props.isDiscreet ? 'secondary' : 'inverse'}
        onPress={props.onResume}
      />
    </Sheet>
  );
}
