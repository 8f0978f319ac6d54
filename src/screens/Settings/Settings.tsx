import {EraseLogRow} from '../../components/Features/Settings/EraseLogRow';
import {PurchasesSection} from '../../components/Features/Settings/PurchasesSection';
import {SoothingSection} from '../../components/Features/Settings/SoothingSection';
import {StorageNotice} from '../../components/Features/Storage/StorageNotice';
import {Screen} from '../../components/layout/Screen';
import {ListRow} from '../../components/UI/ListRow';
import {SectionTitle} from '../../components/UI/SectionTitle';
import {ROUTES} from '../../constants/routes';
import {useAppNavigation} from '../../hooks/useAppNavigation';

export function Settings() {
  const navigation = useAppNavigation();
  return (
    <Screen title="Settings">
      <StorageNotice />
      <SoothingSection />
      <SectionTitle title="Sleep log" />
      <ListRow
        title="Export or import"
        hasChevron
        onPress={() => navigation.navigate(ROUTES.logTransfer)}
      />
      <EraseLogRow />
      <PurchasesSection />
      <SectionTitle title="Lullbeat" />
      <ListRow
        title="About and safe sleep"
        hasChevron
        onPress={() => navigation.navigate(ROUTES.about)}
      />
    </Screen>
  );
}
