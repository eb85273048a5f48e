import { type Entitlement, FREE_ENTITLEMENT } from '@plinth/domain';

import type { Connection } from '../connection';

type EntitlementRow = Omit<Entitlement, 'premium'> & { premium: number };

export async function readEntitlement(connection: Connection): Promise<Entitlement> {
  const [row] = await connection.selectRows<EntitlementRow>(
    'SELECT premium, plan, expires_at AS expiresAt, checked_at AS checkedAt FROM entitlement',
  );
  return row ? { ...row, premium: row.premium === 1 } : FREE_ENTITLEMENT;
}

export function writeEntitlement(connection: Connection, entitlement: Entitlement): Promise<void> {
  return connection.runStatement(
    `REPLACE INTO entitlement (singleton, premium, plan, expires_at, checked_at)
     VALUES (1, ?, ?, ?, ?)`,
    [Number(entitlement.premium), entitlement.plan, entitlement.expiresAt, entitlement.checkedAt],
  );
}
