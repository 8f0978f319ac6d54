import {useEffect, useState} from 'react';
import {WATCH_STATUSES} from '../../src/services/heart/HeartSource';
import {FAKE_OUTCOMES, type FakeBilling} from '../fakes/createFakeBilling';
import type {FakeCryDetector} from '../fakes/createFakeCryDetector';
import type {FakeHeartSource} from '../fakes/createFakeHeartSource';
import type {
  CommandFields,
  FakeSurfaceBridge,
} from '../fakes/createFakeSurfaceBridge';

type ChoiceProps<Option> = {
  label: string;
  options: readonly Option[];
  onChange: (option: Option) => void;
};

function Choice<Option extends string | number>({
  label,
  options,
  onChange,
}: ChoiceProps<Option>) {
  return (
    <select
      aria-label={label}
      onChange={event => onChange(options[event.target.selectedIndex]!)}>
      {options.map(option => (
        <option key={option}>{option}</option>
      ))}
    </select>
  );
}

type Props = {
  billing: FakeBilling;
  cryDetector: FakeCryDetector;
  heartSource: FakeHeartSource;
  surfaceBridge: FakeSurfaceBridge;
  onAddSampleLog: () => void;
};

export function ControlPanel({
  billing,
  cryDetector,
  heartSource,
  surfaceBridge,
  onAddSampleLog,
}: Props) {
  const [heartBpm, setHeartBpm] = useState<number | 'silent'>('silent');
  const [snapshot, setSnapshot] = useState(surfaceBridge.snapshots.at(-1));

  useEffect(() => {
    const intervalId = setInterval(() => {
      setSnapshot(surfaceBridge.snapshots.at(-1));
      if (heartBpm !== 'silent') {
        heartSource.emitSample(heartBpm);
      }
    }, 1000);
    return () => clearInterval(intervalId);
  }, [heartBpm, heartSource, surfaceBridge]);

  const commands: CommandFields[] = [
    {type: 'startPlayback'},
    {type: 'pausePlayback'},
    {type: 'stopPlayback'},
    {type: 'setSound', soundId: snapshot?.nextSoundId},
    {type: 'setColor', colorHex: snapshot?.nextColorHex},
    {type: 'logAsleep'},
    {type: 'logAwake'},
  ];

  return (
    <>
      <fieldset>
        <legend>Store</legend>
        <Choice
          label="Store outcome"
          options={FAKE_OUTCOMES}
          onChange={outcome => (billing.outcome = outcome)}
        />
        <button onClick={() => void billing.setOwnedProduct('lifetime')}>
          Approve
        </button>
        <button onClick={() => void billing.setOwnedProduct(null)}>
          Refund
        </button>
      </fieldset>
      <fieldset>
        <legend>Microphone</legend>
        <Choice
          label="Permission"
          options={['granted', 'denied']}
          onChange={permission =>
            (cryDetector.microphone.isPermissionGranted =
              permission === 'granted')
          }
        />
        <button onClick={cryDetector.emitCry}>Emit cry</button>
      </fieldset>
      <fieldset>
        <legend>Heart source</legend>
        <Choice
          label="Connection"
          options={WATCH_STATUSES.toReversed()}
          onChange={heartSource.setStatus}
        />
        <Choice
          label="Samples"
          options={['silent', 45, 72, 110]}
          onChange={setHeartBpm}
        />
      </fieldset>
      <fieldset>
        <legend>Sample data</legend>
        <button onClick={onAddSampleLog}>Load three weeks</button>
      </fieldset>
      <fieldset>
        <legend>Widget commands and snapshot</legend>
        {commands.map(command => (
          <button
            key={command.type}
            onClick={() => surfaceBridge.sendCommand(command)}>
            {command.type}
          </button>
        ))}
      </fieldset>
      <pre>{JSON.stringify(snapshot, null, 2)}</pre>
    </>
  );
}
