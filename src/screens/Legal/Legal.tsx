import type {StackScreenProps} from '@react-navigation/stack';
import licenseSections from '../../assets/licenses.json';
import {Screen} from '../../components/layout/Screen';
import {Article} from '../../components/UI/Article';
import {PRIVACY_SECTIONS, TERMS_SECTIONS} from '../../constants/legalText';
import type {RootStackParamList} from '../../types/navigation';

const DOCUMENTS = {
  terms: {title: 'Terms of Use', sections: TERMS_SECTIONS},
  privacy: {title: 'Privacy', sections: PRIVACY_SECTIONS},
  licenses: {title: 'Licenses', sections: licenseSections},
};

type Props = StackScreenProps<RootStackParamList, 'Legal'>;

export function Legal({route}: Props) {
  const {title, sections} = DOCUMENTS[route.params.documentName];
  return (
    <Screen title={title}>
      <Article sections={sections} />
    </Screen>
  );
}
