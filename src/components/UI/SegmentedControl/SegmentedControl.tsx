import {View} from 'react-native';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';
import {styles} from './styles';

type Props<Option> = {
  options: readonly Option[];
  selectedOption: Option;
  onSelect: (option: Option) => void;
};

export function SegmentedControl<Option extends string>({
  options,
  selectedOption,
  onSelect,
}: Props<Option>) {
  return (
    <View role="tablist" style={styles.control}>
      {options.map(option => {
        const isSelected = option === selectedOption;
        return (
          <Touchable
            key={option}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(option)}
            style={styles.target}>
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'mutedText'}>
                {option}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
