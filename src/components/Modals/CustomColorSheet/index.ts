export {CustomColorSheet} from './CustomColorSheet';
