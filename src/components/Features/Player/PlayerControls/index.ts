export {PlayerControls} from './PlayerControls';
