export {FullScreenLight} from './FullScreenLight';
