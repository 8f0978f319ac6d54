export {SoothePreset} from './SoothePreset';
