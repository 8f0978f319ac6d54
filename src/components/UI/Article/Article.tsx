import {View} from 'react-native';
import type {ArticleSection} from '../../../types/article';
import {AppText} from '../AppText';
import {styles} from './styles';

type Props = {sections: ArticleSection[]};

export function Article({sections}: Props) {
  return sections.map(({heading, paragraphs}) => (
    <View key={heading} style={styles.section}>
      <AppText role="heading" variant="row">
        {heading}
      </AppText>
      {paragraphs.map((paragraph, index) => (
        <AppText key={index} color="mutedText">
          {paragraph}
        </AppText>
      ))}
    </View>
  ));
}
