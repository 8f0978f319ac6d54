import type {StackScreenProps} from '@react-navigation/stack';
import {PlayerErrorNotice} from '../../components/Features/Player/PlayerErrorNotice';
import {SoundRow} from '../../components/Features/Sounds/SoundRow';
import {Screen} from '../../components/layout/Screen';
import {SectionTitle} from '../../components/UI/SectionTitle';
import {
  HEARTBEAT_SOUNDS,
  NOISE_SOUNDS,
  type Sound,
} from '../../domain/sound/sounds';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectOutput} from '../../redux/selectors/playback';
import {setSound, updateSoothePreset} from '../../redux/slices/settingsSlice';
import type {RootStackParamList} from '../../types/navigation';

type Props = StackScreenProps<RootStackParamList, 'Sounds'>;

export function Sounds({navigation, route}: Props) {
  const dispatch = useAppDispatch();
  const isForSoothePreset = route.params?.isForSoothePreset;
  const selectedId = useAppSelector(
    state =>
      (isForSoothePreset ? state.settings.soothePreset : selectOutput(state))
        .soundId,
  );

  function chooseSound({id}: Sound) {
    dispatch(
      isForSoothePreset ? updateSoothePreset({soundId: id}) : setSound(id),
    );
    navigation.goBack();
  }

  const renderRow = (sound: Sound) => (
    <SoundRow
      key={sound.id}
      sound={sound}
      isSelected={sound.id === selectedId}
      onSelect={() => chooseSound(sound)}
    />
  );

  return (
    <Screen title="Sounds">
      <PlayerErrorNotice />
      <SectionTitle title="Heartbeats" />
      {HEARTBEAT_SOUNDS.map(renderRow)}
      <SectionTitle title="White noise" />
      {NOISE_SOUNDS.map(renderRow)}
    </Screen>
  );
}
