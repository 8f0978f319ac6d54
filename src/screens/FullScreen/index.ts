export {FullScreen} from './FullScreen';
