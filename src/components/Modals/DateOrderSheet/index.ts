export {DateOrderSheet} from './DateOrderSheet';
