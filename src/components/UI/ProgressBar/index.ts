export {ProgressBar} from './ProgressBar';
