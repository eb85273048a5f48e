import { URGENT_SIGNS } from '@plinth/domain';

import { BulletList, Heading, Text } from './ui';

export function UrgentSigns() {
  return (
    <>
      <Heading variant="bodyStrong">Get help now if you have any of these</Heading>
      <BulletList items={URGENT_SIGNS} icon="alert-circle" iconColor="danger" />
      <Text>
        Don’t wait for an appointment. Call your emergency number or go to an emergency department.
      </Text>
    </>
  );
}
