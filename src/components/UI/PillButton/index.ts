export {PillButton} from './PillButton';
