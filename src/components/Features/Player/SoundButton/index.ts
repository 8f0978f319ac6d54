export {SoundButton} from './SoundButton';
