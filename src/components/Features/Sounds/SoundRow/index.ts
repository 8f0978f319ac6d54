export {SoundRow} from './SoundRow';
