import type { Profile } from '@plinth/domain';

import type { Connection } from '../connection';

export async function readProfile(connection: Connection): Promise<Profile | null> {
  const [profile] = await connection.selectRows<Profile>(
    `SELECT id, disclaimer_accepted_at AS disclaimerAcceptedAt, goal,
       weeks_since_surgery AS weeksSinceSurgery, track, screened_at AS screenedAt
     FROM profile`,
  );
  return profile ?? null;
}

/** Does nothing if the profile exists. `writeScreening` fills in the remaining columns. */
export function insertProfile(
  connection: Connection,
  profile: Pick<Profile, 'id' | 'disclaimerAcceptedAt'>,
): Promise<void> {
  return connection.runStatement(
    `INSERT INTO profile (singleton, id, disclaimer_accepted_at) VALUES (1, ?, ?)
     ON CONFLICT DO NOTHING`,
    [profile.id, profile.disclaimerAcceptedAt],
  );
}
