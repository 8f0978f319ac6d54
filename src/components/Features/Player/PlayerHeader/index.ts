export {PlayerHeader} from './PlayerHeader';
