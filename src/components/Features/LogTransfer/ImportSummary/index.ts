export {ImportSummary} from './ImportSummary';
