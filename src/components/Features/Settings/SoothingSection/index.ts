export {SoothingSection} from './SoothingSection';
