import {version} from '../../../package.json';
import {Screen} from '../../components/layout/Screen';
import {Article} from '../../components/UI/Article';
import {ListRow} from '../../components/UI/ListRow';
import {ABOUT_SECTIONS} from '../../constants/aboutText';
import {ROUTES} from '../../constants/routes';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {LegalDocumentName} from '../../types/navigation';

export function About() {
  const navigation = useAppNavigation();
  const openDocument = (documentName: LegalDocumentName) =>
    navigation.navigate(ROUTES.legal, {documentName});
  return (
    <Screen title="About">
      <Article sections={ABOUT_SECTIONS} />
      <ListRow
        title="Privacy"
        hasChevron
        onPress={() => openDocument('privacy')}
      />
      <ListRow title="Terms" hasChevron onPress={() => openDocument('terms')} />
      <ListRow
        title="Licenses"
        hasChevron
        onPress={() => openDocument('licenses')}
      />
      <ListRow title="Version" value={version} />
    </Screen>
  );
}
