import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {ActivityIndicator, View} from 'react-native';
import {colors, sizes} from '../../../theme';
import {AppText} from '../AppText';
import {SwitchIndicator} from '../SwitchIndicator';
import {Touchable} from '../Touchable';
import {styles} from './styles';

type Props = {
  title: string;
  subtitle?: string;
  value?: string;
  /** Makes the row a switch. */
  isChecked?: boolean;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isBusy?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  value,
  isChecked,
  hasChevron,
  isDestructive,
  isBusy,
  onPress,
}: Props) {
  const content = (
    <>
      <View style={styles.text}>
        <AppText variant="row" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="mutedText">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="mutedText" style={styles.value}>
          {value}
        </AppText>
      )}
      {isBusy && <ActivityIndicator aria-hidden color={colors.mutedText} />}
      {isChecked !== undefined && <SwitchIndicator isOn={isChecked} />}
      {hasChevron && (
        <ChevronRight color={colors.mutedText} size={sizes.icon} />
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.row}>
      {content}
    </Touchable>
  );
}
