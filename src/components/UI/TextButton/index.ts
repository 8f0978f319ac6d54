export {TextButton} from './TextButton';
