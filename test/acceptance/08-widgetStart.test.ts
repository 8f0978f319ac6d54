import {screen} from '@testing-library/react-native';
import {createQueueItem} from '../../dev/fakes/createFakeSurfaceBridge';
import {setClock} from '../support/clock';
import {openApp, renderApp} from '../support/renderApp';
import {startApp} from '../support/startApp';
import {pressButtons} from '../support/userActions';

describe('acceptance check 8: widget start', () => {
  it('shows an Asleep from the widget as an open entry on today', async () => {
    const app = await startApp({isForeground: false});
    await app.sendCommand({type: 'logAsleep', origin: 'widget'});

    await openApp(app);
    await pressButtons('Sleep Log');

    expect(screen.getByText('Today')).toBeOnTheScreen();
    expect(screen.getByText('11:30 PM – now')).toBeOnTheScreen();
  });

  it('builds one entry from taps made while the process had ended', async () => {
    setClock('2027-01-09T07:00');
    const app = await renderApp({
      queue: [
        createQueueItem({
          type: 'logAsleep',
          issuedAtMs: Date.parse('2027-01-08T20:00'),
        }),
        createQueueItem({
          type: 'logAwake',
          issuedAtMs: Date.parse('2027-01-08T22:00'),
        }),
      ],
    });

    await pressButtons('Sleep Log');

    expect(screen.getByText('8:00 PM – 10:00 PM')).toBeOnTheScreen();
    expect(app.getEntries()).toHaveLength(1);
  });
});
