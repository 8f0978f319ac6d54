export {FullScreenButton} from './FullScreenButton';
