export {Sheet} from './Sheet';
