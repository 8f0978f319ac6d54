export {PurchasesSection} from './PurchasesSection';
