export {PatternChart} from './PatternChart';
