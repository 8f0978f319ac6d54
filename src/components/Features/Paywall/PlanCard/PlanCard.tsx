import {ActivityIndicator, View} from 'react-native';
import {colors} from '../../../../theme';
import {AppText} from '../../../UI/AppText';
import {Touchable} from '../../../UI/Touchable';
import {styles} from './styles';

type Props = {
  name: string;
  caption: string;
  price: string | undefined;
  isLoading: boolean;
  isSelected: boolean;
  onSelect: () => void;
};

export function PlanCard({
  name,
  caption,
  price,
  isLoading,
  isSelected,
  onSelect,
}: Props) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}>
      <AppText variant="row" numberOfLines={1} adjustsFontSizeToFit>
        {name}
      </AppText>
      <View style={styles.price}>
        {isLoading ? (
          <ActivityIndicator
            aria-label="Loading price"
            color={colors.mutedText}
          />
        ) : (
          <AppText
            variant={price ? 'title' : 'label'}
            numberOfLines={1}
            adjustsFontSizeToFit>
            {price ?? 'Unavailable'}
          </AppText>
        )}
      </View>
      <AppText variant="caption" color="mutedText" isCentered>
        {caption}
      </AppText>
    </Touchable>
  );
}
