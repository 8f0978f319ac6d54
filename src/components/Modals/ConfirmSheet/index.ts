export {ConfirmSheet} from './ConfirmSheet';
