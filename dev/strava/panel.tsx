import { useCallback, useEffect, useState } from 'react';
import { formatDistance, withUnit } from '@/core/units';
import { createKnob } from '../memory';
import { Choice, Panel, type PanelProps } from '../workbench/controls';
import {
  CONSENTS,
  CONTROL_PATH,
  FAULTS,
  type Command,
  type Fault,
  type ServerState,
} from './controls';

export function StravaPanel({ phone, services }: PanelProps) {
  const { siteUrl, consent, keychain } = phone.strava;
  const [fault] = useState(() => createKnob<Fault>('none'));
  const [server, setServer] = useState<ServerState | null>(null);

  const command = useCallback(
    (body: Command) => {
      if (!siteUrl) return;
      fetch(siteUrl + CONTROL_PATH, { method: 'POST', body: JSON.stringify(body) })
        .then(async (reply) => {
          const state: ServerState = await reply.json();
          setServer(state);
          if (!body.fault) fault.set(state.fault);
        })
        .catch(() => setServer(null));
    },
    [siteUrl, fault],
  );

  useEffect(() => fault.subscribe((chosen) => command({ fault: chosen })), [fault, command]);
  useEffect(() => {
    const look = () => command({});
    look();
    void services.then(({ rides }) => rides.events.on('changed', look), look);
    return keychain.subscribe(look);
  }, [services, keychain, command]);

  if (!server) {
    return (
      <Panel title="Strava">
        <p>The stand-in server is not running.</p>
      </Panel>
    );
  }
  return (
    <Panel title="Strava">
      <Choice label="Server" knob={fault} options={FAULTS} />
      <Choice label="Rider, when asked" knob={consent} options={CONSENTS} />
      <button disabled={!server.authorized} onClick={() => command({ action: 'expireTokens' })}>
        Expire the access token
      </button>
      <button disabled={!server.authorized} onClick={() => command({ action: 'deauthorize' })}>
        Revoke access on Strava’s site
      </button>
      <p>Activities: {server.activities.length}</p>
      {server.activities.slice(-3).map(({ id, name, distanceM }) => (
        <p key={id}>
          {name}, {withUnit(formatDistance(distanceM, 'metric'))}
        </p>
      ))}
    </Panel>
  );
}
