import { SECOND_MS } from '@plinth/domain';
import { useState } from 'react';

import { Button, Chip, ChipGroup, Section, SwitchRow } from '../src/components/ui';
import type { FakeBilling, FakeBillingSwitches } from './billing.fake';

const LATENCY_SECONDS = [0, 2, 15];

const SWITCH_ROWS = [
  { name: 'isOffline', title: 'Offline' },
  { name: 'isRefusing', title: 'Refuse purchases' },
  { name: 'needsApproval', title: 'Purchases need approval' },
  { name: 'hasUsedTrial', title: 'Trial already used' },
  { name: 'hasRestorablePurchase', title: 'Bought on another phone' },
  { name: 'isExpired', title: 'Subscription expired' },
] as const;

export function BillingControls({ billing }: { billing: FakeBilling }) {
  const [switches, setSwitches] = useState({ ...billing.switches });

  function updateSwitches(changes: Partial<FakeBillingSwitches>) {
    billing.updateSwitches(changes);
    setSwitches({ ...billing.switches });
  }

  return (
    <>
      <Section title="Fake store">
        {SWITCH_ROWS.map(({ name, title }) => (
          <SwitchRow
            key={name}
            title={title}
            isOn={switches[name]}
            onChange={(isOn) => updateSwitches({ [name]: isOn })}
          />
        ))}
        <Button
          label="Approve purchase"
          variant="secondary"
          onPress={() => billing.setPurchaseState('purchased')}
        />
        <Button
          label="Refund purchase"
          variant="secondary"
          onPress={() => billing.setPurchaseState('revoked')}
        />
      </Section>
      <Section title="Store latency">
        <ChipGroup role="radiogroup">
          {LATENCY_SECONDS.map((seconds) => (
            <Chip
              key={seconds}
              role="radio"
              label={`${seconds} s`}
              isSelected={switches.latencyMs === seconds * SECOND_MS}
              onPress={() => updateSwitches({ latencyMs: seconds * SECOND_MS })}
            />
          ))}
        </ChipGroup>
      </Section>
    </>
  );
}
