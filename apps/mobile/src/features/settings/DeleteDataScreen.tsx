import { useState } from 'react';

import { Button, ErrorMessage, Header, Screen, Text, TextField, TopBar } from '../../components/ui';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useServices } from '../../lib/services';
import type { RootScreenProps } from '../../navigation/routes';
import { useStores } from '../../state';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteDataScreen({ navigation }: RootScreenProps<'DeleteData'>) {
  const { fileExports } = useServices();
  const { eraseStoredData } = useStores();
  const [confirmation, setConfirmation] = useState('');
  // Erasing resets the settings, which makes `useReminderSync` cancel the reminders.
  const deletion = useAsyncAction('storage_failed', async () => {
    await fileExports.deleteFiles();
    await eraseStoredData();
  });

  return (
    <Screen
      topBar={<TopBar onBack={() => navigation.goBack()} />}
      footer={
        <>
          {deletion.hasFailed && (
            <ErrorMessage message="Your data wasn’t deleted. Please try again." />
          )}
          <Button
            label="Delete everything"
            variant="destructive"
            isDisabled={confirmation.trim() !== CONFIRMATION_WORD}
            isLoading={deletion.isPending}
            onPress={deletion.run}
          />
        </>
      }
    >
      <Header title="Delete all data" isCompact />
      <Text>
        This erases your answers, sessions, pain logs, settings, reminders and exported files from
        this phone. It can’t be undone.
      </Text>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={confirmation}
        onChangeText={setConfirmation}
      />
      <Text color="secondary">
        It doesn’t cancel a subscription, or remove files that you have already sent to someone.
      </Text>
    </Screen>
  );
}
