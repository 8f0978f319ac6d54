import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import {View} from 'react-native';
import type {Sound} from '../../../../domain/sound/sounds';
import {useAppDispatch, useAppSelector} from '../../../../redux/hooks';
import {stopPreview} from '../../../../redux/slices/playbackSlice';
import {startPreview} from '../../../../redux/thunks/playback';
import {colors} from '../../../../theme';
import {AppText} from '../../../UI/AppText';
import {IconButton} from '../../../UI/IconButton';
import {Touchable} from '../../../UI/Touchable';
import {styles} from './styles';

type Props = {sound: Sound; isSelected: boolean; onSelect: () => void};

export function SoundRow({sound, isSelected, onSelect}: Props) {
  const dispatch = useAppDispatch();
  const isPreviewing = useAppSelector(
    state => state.playback.previewSoundId === sound.id,
  );
  return (
    <View style={styles.row}>
      <Touchable
        aria-selected={isSelected}
        onPress={onSelect}
        style={styles.choice}>
        <View style={styles.title}>
          <AppText variant="row" color={isSelected ? 'accent' : 'text'}>
            {sound.name}
          </AppText>
          {isSelected && <Check color={colors.accent} size={18} />}
        </View>
        <AppText variant="caption" color="mutedText">
          {sound.description}
        </AppText>
      </Touchable>
      <IconButton
        label={isPreviewing ? 'Stop preview' : `Preview ${sound.name}`}
        icon={isPreviewing ? Square : Play}
        onPress={() =>
          dispatch(isPreviewing ? stopPreview() : startPreview(sound.id))
        }
      />
    </View>
  );
}
