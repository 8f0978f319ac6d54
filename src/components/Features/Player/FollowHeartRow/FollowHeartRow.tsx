import Watch from 'lucide-react-native/icons/watch';
import {View} from 'react-native';
import {TEMPO_BPM_RANGE} from '../../../../domain/settings/settings';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {
  selectEffectiveBpm,
  selectFollowHeart,
  selectIsHeartTimedOut,
  selectLiveBpm,
} from '../../../../redux/selectors/heart';
import {setFollowHeart} from '../../../../redux/slices/settingsSlice';
import {colors, sizes} from '../../../../theme';
import {AppText} from '../../../UI/AppText';
import {SwitchIndicator} from '../../../UI/SwitchIndicator';
import {Touchable} from '../../../UI/Touchable';
import {styles} from './styles';

function formatReading(liveBpm: number | null, tempoBpm: number): string {
  if (liveBpm === null) {
    return 'Open Lullbeat on your watch';
  }
  const isClamped =
    liveBpm < TEMPO_BPM_RANGE.min || liveBpm > TEMPO_BPM_RANGE.max;
  return `You: ${Math.round(liveBpm)} BPM${isClamped ? `, tempo ${tempoBpm}` : ''}`;
}

export function FollowHeartRow() {
  const dispatch = useAppDispatch();
  const isFollowing = useAppSelector(selectFollowHeart);
  const isTimedOut = useAppSelector(selectIsHeartTimedOut);
  const readingText = useAppSelector(state =>
    formatReading(selectLiveBpm(state), selectEffectiveBpm(state)),
  );

  return (
    <Touchable
      role="switch"
      aria-checked={isFollowing}
      onPress={() => dispatch(setFollowHeart(!isFollowing))}
      style={styles.row}>
      <Watch color={colors.mutedText} size={sizes.icon} />
      <View style={styles.text}>
        <AppText variant="label">Follow heart</AppText>
        {isTimedOut && (
          <AppText variant="caption" color="accent">
            Watch not sending
          </AppText>
        )}
        {isFollowing && (
          <AppText variant="caption" color="mutedText" style={styles.reading}>
            {readingText}
          </AppText>
        )}
      </View>
      <SwitchIndicator isOn={isFollowing} />
    </Touchable>
  );
}
