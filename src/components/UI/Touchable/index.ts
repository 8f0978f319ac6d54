export {Touchable} from './Touchable';
