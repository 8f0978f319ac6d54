import {View} from 'react-native';
import {ROUTES} from '../../../../constants/routes';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {selectStatus} from '../../../../redux/selectors/playback';
import {
  selectHasEntries,
  selectIsAsleep,
} from '../../../../redux/selectors/sleepLog';
import {stopPlayback} from '../../../../redux/slices/playbackSlice';
import {refreshEntitlement} from '../../../../redux/thunks/billing';
import {Notice} from '../../../UI/Notice';
import {PillButton} from '../../../UI/PillButton';
import {TextButton} from '../../../UI/TextButton';
import {SleepButton} from '../../Player/SleepButton';
import {styles} from './styles';

/** What a parent who has lost access still needs. A new user sees none of it. */
export function LapsedAccessControls() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isUnverified = useAppSelector(
    state => state.app.access === 'unverified',
  );
  const canStop = useAppSelector(state => selectStatus(state) !== 'idle');
  const isAsleep = useAppSelector(selectIsAsleep);
  const hasEntries = useAppSelector(selectHasEntries);

  return (
    <>
      {isUnverified && (
        <Notice message="Reconnect to verify">
          <TextButton
            label="Verify"
            onPress={() => void dispatch(refreshEntitlement())}
          />
        </Notice>
      )}
      {(canStop || isAsleep) && (
        <View style={styles.buttons}>
          {canStop && (
            <View style={styles.button}>
              <PillButton
                label="Stop"
                onPress={() => dispatch(stopPlayback())}
              />
            </View>
          )}
          {isAsleep && (
            <View style={styles.button}>
              <SleepButton />
            </View>
          )}
        </View>
      )}
      {hasEntries && (
        <TextButton
          label="Export or erase your sleep log"
          onPress={() => navigation.navigate(ROUTES.logTransfer)}
        />
      )}
    </>
  );
}
