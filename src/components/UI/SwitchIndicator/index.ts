export {SwitchIndicator} from './SwitchIndicator';
